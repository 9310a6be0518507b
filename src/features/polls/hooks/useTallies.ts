import { percentFor, votersFor, type Poll } from '@porchlight/contract';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../shared/services';
import { useNameOf } from '../../members';

/** How one option stands. */
export interface Tally {
  option: string;
  percent: number;
  isChosen: boolean;
  voterIds: string[];
  names: string;
  /** The option and who chose it, for a screen reader. */
  spoken: string;
}

export function useTallies(poll: Poll): Tally[] {
  const { t } = useTranslation();
  const { userId } = useClient();
  const nameOf = useNameOf();
  return poll.options.map((option, index) => {
    const voters = votersFor(poll, index);
    const isChosen = voters.includes(userId);
    // The member comes first, so that nothing moves when the server confirms their vote.
    const voterIds = isChosen ? [userId, ...voters.filter((id) => id !== userId)] : voters;
    const names = voterIds.map((id) => (id === userId ? t('members.you') : nameOf(id))).join(', ');
    const spoken = names === '' ? option : t('polls.chosenBy', { option, names });
    return { option, percent: percentFor(poll, index), isChosen, voterIds, names, spoken };
  });
}
