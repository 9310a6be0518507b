import { SECOND } from '@porchlight/contract';
import { useEffect, useState } from 'react';
import { useDevice } from '../../../shared/device/Device';
import type { Permission } from '../../../shared/device/permissions';

const BRIEF = 5 * SECOND;

/** What the composer has to say about the member's last step. The next step clears it. */
export type Notice =
  | { kind: 'problem'; text: string }
  | { kind: 'hint'; text: string; isBrief: boolean }
  | { kind: 'denied'; permission: Permission };

export type Notify = (notice: Notice | undefined) => void;

export function useNotice(): [Notice | undefined, Notify] {
  const { clock, lifecycle, permissions } = useDevice();
  const [notice, notify] = useState<Notice>();

  useEffect(() => {
    const clear = (): void => notify(undefined);
    if (notice?.kind === 'denied') {
      // The member may be coming back from Settings.
      return lifecycle.onChange(() => {
        void permissions.isGranted(notice.permission).then((isGranted) => isGranted && clear());
      });
    }
    return notice?.kind === 'hint' && notice.isBrief ? clock.after(BRIEF, clear) : undefined;
  }, [notice, clock, lifecycle, permissions]);

  return [notice, notify];
}
