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
  const { clock, lifecycle } = useDevice();
  const [notice, notify] = useState<Notice>();

  useEffect(() => {
    const clear = (): void => notify(undefined);
    // The member may have left for Settings.
    if (notice?.kind === 'denied') return lifecycle.onChange(clear);
    return notice?.kind === 'hint' && notice.isBrief ? clock.after(BRIEF, clear) : undefined;
  }, [notice, clock, lifecycle]);

  return [notice, notify];
}
