import { useSheets } from '../../../shared/components';
import { EmojiPicker } from '../components/EmojiPicker';

/** Opens the picker in the sheet, and resolves once that has closed: undefined if dismissed. */
export function usePickEmoji(): () => Promise<string | undefined> {
  const sheets = useSheets();
  return () =>
    sheets.ask<string>((answer) => <EmojiPicker onPick={answer} />, { hasOwnList: true });
}
