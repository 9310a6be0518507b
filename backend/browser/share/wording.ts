import { CALL_FULL_MESSAGE, type CallEndReason } from '@porchlight/contract';

const NAMES_SHOWN = 3;

export function listOf(names: string[]): string {
  const hiddenCount = names.length - NAMES_SHOWN;
  const shown = hiddenCount > 1 ? [...names.slice(0, NAMES_SHOWN), `${hiddenCount} others`] : names;
  return new Intl.ListFormat('en-GB').format(shown);
}

export const WORDING = {
  insecure: 'Browsers share a screen only over HTTPS. Open this page at its https:// address.',
  unsupported:
    'This browser cannot share a screen. Open this page on a computer, in an up-to-date browser.',
  unreachable: 'The server did not answer. Check your connection and try again.',
  loading: 'Loading your conversations…',
  loadFailed: 'Your conversations could not be loaded. Reload this page to try again.',
  offline: 'The server is not answering. Trying again…',
  noConversations: 'There is no open conversation to share in. Start one in the app.',
  notAllowed:
    'Nothing was shared. If you did not cancel, allow screen recording for this browser in your computer’s privacy settings.',
  captureFailed: 'The browser could not capture that. Try another screen or window.',
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
  notVisible: 'Nobody sees your screen until this connects.',
  sharingIn: (title: string) => `Sharing in ${title}`,
  audience: (names: string[]) =>
    names.length > 0 ? `${listOf(names)} can watch.` : 'Friends can watch once they join voice.',
  inVoice: (names: string[]) => `In voice: ${listOf(names)}`,
  isSharing: (name: string) => `${name} is sharing a screen`,
};

export const END_NOTICES: Record<CallEndReason, string> = {
  left: '',
  sharing_ended: '',
  full: CALL_FULL_MESSAGE,
  moved: 'You began to share somewhere else, so sharing stopped here.',
  ended: 'Sharing stopped, because that conversation is no longer open.',
  screen_taken: 'Someone else is sharing there. One screen is shared at a time.',
  unreachable:
    'The call could not be reached. Try again, or ask your host whether the server’s call port is open.',
};
