import { zodResolver } from '@hookform/resolvers/zod';
import { statusSchema, type StatusRequest } from '@porchlight/contract';
import { useForm } from 'react-hook-form';
import { useSheets } from '../../../shared/components';
import { StatusEmojiSheet } from '../components/StatusEmojiSheet';
import { StatusSheet } from '../components/StatusSheet';

/**
 * Gives the function that opens the editor. The form lives here, outside the sheet, so that what
 * was typed outlasts the emoji picker and a stray tap on the backdrop.
 */
export function useStatusEditor({ mode, text, emoji }: StatusRequest): () => void {
  const sheets = useSheets();
  const saved = { mode, text, emoji };
  const form = useForm<StatusRequest>({
    resolver: zodResolver(statusSchema),
    defaultValues: saved,
    mode: 'onChange',
  });

  function showForm(): void {
    sheets.open(<StatusSheet form={form} onChooseEmoji={showPicker} />);
  }

  function showPicker(): void {
    const picker = <StatusEmojiSheet current={form.getValues('emoji')} onChoose={choose} />;
    sheets.open(picker, { hasOwnList: true });
  }

  function choose(chosen: string | null): void {
    form.setValue('emoji', chosen);
    showForm();
  }

  return () => {
    const typed = form.getValues('text');
    const isUnsaved = typed !== form.formState.defaultValues?.text;
    form.reset(saved);
    if (isUnsaved) form.setValue('text', typed);
    showForm();
  };
}
