import { CommonActions, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '../../../shared/navigation/routes';

/** Takes this screen out of the stack, wherever it lies. Going back would close the topmost. */
export function useCloseWhen(shouldClose: boolean): void {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  useEffect(() => {
    if (!shouldClose) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.key !== key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [key, navigation, shouldClose]);
}
