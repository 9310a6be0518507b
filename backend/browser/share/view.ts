import type { CallLinkState } from '@porchlight/contract';
import type { Place } from './places';
import { WORDING } from './wording';

function find<Kind extends HTMLElement>(id: string, kind: new () => Kind): Kind {
  const element = document.getElementById(id);
  if (element instanceof kind) return element;
  throw new Error(`The page has no #${id}.`);
}

function create<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** The parts of `share.mustache`. */
export const page = {
  script: find('script', HTMLScriptElement),
  notice: find('notice', HTMLElement),
  signingIn: find('signing-in', HTMLFormElement),
  username: find('username', HTMLInputElement),
  password: find('password', HTMLInputElement),
  signIn: find('sign-in', HTMLButtonElement),
  choosing: find('choosing', HTMLFormElement),
  conversations: find('conversations', HTMLElement),
  start: find('start', HTMLButtonElement),
  signOut: find('sign-out', HTMLButtonElement),
  sharing: find('sharing', HTMLElement),
  preview: find('preview', HTMLVideoElement),
  status: find('status', HTMLElement),
  audience: find('audience', HTMLElement),
  stop: find('stop', HTMLButtonElement),
};

export function showStep(step: HTMLElement, notice = ''): void {
  for (const other of [page.signingIn, page.choosing, page.sharing]) other.hidden = other !== step;
  page.notice.textContent = notice;
  step.querySelector<HTMLElement>('.field input, input:checked, button')?.focus();
}

/** Runs a form's action once at a time, and shows why it failed. */
export function onSubmit(
  form: HTMLFormElement,
  button: HTMLButtonElement,
  action: () => Promise<void>,
): void {
  form.onsubmit = async (event) => {
    event.preventDefault();
    page.notice.textContent = '';
    button.disabled = true;
    await action().catch((error: Error) => (page.notice.textContent = error.message));
    button.disabled = false;
  };
}

function chosenInput(): HTMLInputElement | null {
  return page.conversations.querySelector('input:checked');
}

export function chosenConversationId(): string | undefined {
  return chosenInput()?.value;
}

export function showInPlaceOfList(text: string): void {
  // The rows stay, hidden. If the choice were lost, a screen could go to the wrong people.
  const rows = Array.from(page.conversations.querySelectorAll('label'));
  for (const row of rows) row.hidden = true;
  const message = create('p', { className: 'hint', textContent: text });
  page.conversations.replaceChildren(message, ...rows);
  page.start.hidden = true;
}

export function showPlaces(places: Place[]): void {
  if (places.length === 0) return showInPlaceOfList(WORDING.noConversations);
  const chosen = places.find((place) => place.conversationId === chosenConversationId());
  const rows = places.map((place) => {
    const checked = place === (chosen ?? places[0]);
    const row = create('label');
    row.append(
      create('input', { type: 'radio', name: 'place', value: place.conversationId, checked }),
      create('bdi', { textContent: place.title }),
      create('small', { textContent: place.activity }),
    );
    return row;
  });
  page.conversations.replaceChildren(...rows);
  page.start.hidden = false;
  // The focus falls to the body when its element goes, as the old rows just did.
  if (document.activeElement === document.body) chosenInput()?.focus();
}

export function showSharing(
  status: Exclude<CallLinkState['status'], 'ended'>,
  { title, audience }: Place,
): void {
  page.status.textContent = status === 'connected' ? WORDING.sharingIn(title) : WORDING[status];
  page.status.classList.toggle('live', status === 'connected');
  page.audience.textContent =
    status === 'connected' ? WORDING.audience(audience) : WORDING.notVisible;
}
