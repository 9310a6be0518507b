import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm, useSheets, useToast, type Confirmation } from '../../../shared/components';
import { describeError } from '../../../shared/services';

type Change = () => Promise<void>;

interface HostAction {
  /** Closes the open sheet, or puts `question` in its place and goes on only after a yes. */
  run: (change: Change, question?: Confirmation) => void;
  isRunning: boolean;
}

/** Makes a change on the server, and says in a toast if it fails. */
export function useHostAction(): HostAction {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const sheets = useSheets();
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (change: Change) => change(),
    onError: (error) => toast.error(describeError(error, t)),
  });

  function run(change: Change, question?: Confirmation): void {
    if (question) {
      void confirm(question).then((isSure) => isSure && mutate(change));
    } else {
      void sheets.close();
      mutate(change);
    }
  }

  return { run, isRunning: isPending };
}
