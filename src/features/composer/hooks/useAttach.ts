import { LIMITS } from '@porchlight/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../shared/device/Device';
import { removeLocalFiles } from '../../../shared/device/files';
import { isKept, type PickedFile } from '../../../shared/device/pickers';
import { describeLeftOut } from '../services/describeLeftOut';
import { useDrafts } from '../services/Drafts';
import type { Notify } from './useNotice';

export type AttachSource = 'library' | 'photo' | 'video' | 'files';

const MOST_FILES = LIMITS.attachmentsPerMessage;

interface Attaching {
  attachFrom: (source: AttachSource) => void;
  /** A long video takes a while to copy after its picker has closed. */
  isPicking: boolean;
}

/** Opens a picker, and adds what the member chooses to the conversation's draft. */
export function useAttach(conversationId: string, notify: Notify): Attaching {
  const { t } = useTranslation();
  const { files, permissions, pickers } = useDevice();
  const drafts = useDrafts();
  const roomLeft = (): number => MOST_FILES - drafts.of(conversationId).files.length;

  async function pick(source: AttachSource): Promise<PickedFile[]> {
    if (source === 'library') return pickers.fromLibrary({ limit: roomLeft() });
    if (source === 'files') return pickers.fromFiles();
    if (await permissions.request('camera')) return pickers.fromCamera(source);
    notify({ kind: 'denied', permission: 'camera' });
    return [];
  }

  function add(picked: PickedFile[]): void {
    const kept = picked.filter(isKept);
    const room = roomLeft();
    const surplus = kept.slice(room);
    drafts.addFiles(conversationId, kept.slice(0, room));
    removeLocalFiles(files, surplus);

    const text = describeLeftOut(picked, surplus.length, t);
    if (text !== '') notify({ kind: 'problem', text });
  }

  const picking = useMutation({
    mutationFn: (source: AttachSource) => pick(source).then(add),
    onError: (_, source) => notify({ kind: 'problem', text: t(`composer.pickFailed.${source}`) }),
  });

  function attachFrom(source: AttachSource): void {
    if (roomLeft() <= 0) {
      return notify({ kind: 'problem', text: t('composer.refused.full', { limit: MOST_FILES }) });
    }
    notify(undefined);
    picking.mutate(source);
  }

  return { attachFrom, isPicking: picking.isPending };
}
