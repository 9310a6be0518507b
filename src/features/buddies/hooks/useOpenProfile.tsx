import { useSheets } from '../../../shared/components';
import { ProfileSheet } from '../components/ProfileSheet';

export function useOpenProfile(userId: string): () => void {
  const sheets = useSheets();
  return () => sheets.open(<ProfileSheet userId={userId} />);
}
