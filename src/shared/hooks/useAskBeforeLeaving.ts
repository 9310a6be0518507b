import { usePreventRemove } from '@react-navigation/native';
import { useConfirm, type Confirmation } from '../components';
import { useAppNavigation } from '../navigation/routes';

/** While there is work to lose, every way off the screen asks this question first. */
export function useAskBeforeLeaving(hasWorkToLose: boolean, question: Confirmation): void {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasWorkToLose, ({ data }) => {
    void confirm({ ...question, danger: true }).then(
      (isSure) => isSure && navigation.dispatch(data.action),
    );
  });
}
