import type { Permission } from '../../../shared/device/permissions';

/** What the composer has to say about the member's last step. The next step clears it. */
export type Notice =
  { kind: 'problem' | 'hint'; text: string } | { kind: 'denied'; permission: Permission };

export type Notify = (notice: Notice | undefined) => void;
