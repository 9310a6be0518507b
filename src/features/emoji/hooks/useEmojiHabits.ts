import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../../../shared/device/Device';
import type { SkinTone } from '../services/skinTones';

const KEY = 'emoji-habits';
const KEPT_RECENTS = 24;

interface Habits {
  /** The latest first. */
  recents: string[];
  skinTone: SkinTone;
}

const NO_HABITS: Habits = { recents: [], skinTone: 'none' };

interface EmojiHabits extends Habits {
  isLoading: boolean;
  noteUse: (emoji: string) => void;
  setSkinTone: (skinTone: SkinTone) => void;
}

/** What this phone remembers of the member's choices in the picker. */
export function useEmojiHabits(): EmojiHabits {
  const { storage } = useDevice();
  const queries = useQueryClient();
  const { data: habits = NO_HABITS, isLoading } = useQuery({
    queryKey: [KEY],
    queryFn: async () => {
      const text = await storage.read(KEY);
      return text === null ? NO_HABITS : (JSON.parse(text) as Habits);
    },
  });

  function save(change: Partial<Habits>): void {
    const changed = { ...habits, ...change };
    queries.setQueryData([KEY], changed);
    // On a full phone they last until the app closes, which is not worth interrupting for.
    storage.write(KEY, JSON.stringify(changed)).catch(() => undefined);
  }

  return {
    ...habits,
    isLoading,
    noteUse: (emoji) =>
      save({ recents: [...new Set([emoji, ...habits.recents])].slice(0, KEPT_RECENTS) }),
    setSkinTone: (skinTone) => save({ skinTone }),
  };
}
