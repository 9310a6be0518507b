import { LIMITS, textLength, visibleText, type Quote } from '@porchlight/contract';
import type { LocalFile } from '../../../shared/device/files';
import { withQuoteOf } from '../../../shared/utils/withQuoteOf';

/** Drafts are saved as they are, so a new field needs a value in `EMPTY_DRAFT`. */
export interface Draft {
  text: string;
  files: LocalFile[];
  replyTo: Quote | null;
  /** While there is an edit, it has the composer, and the rest waits beneath it. */
  edit: { original: Quote; text: string } | null;
}

export const EMPTY_DRAFT: Draft = { text: '', files: [], replyTo: null, edit: null };

export function isEmpty({ text, files, replyTo, edit }: Draft): boolean {
  return text === '' && files.length === 0 && !replyTo && !edit;
}

export function hasUnsavedEdit({ edit }: Draft): boolean {
  return edit !== null && edit.text.trim() !== edit.original.body;
}

export function shownText({ text, edit }: Draft): string {
  return edit ? edit.text : text;
}

export function shownFiles({ files, edit }: Draft): LocalFile[] {
  return edit ? [] : files;
}

/** White space and invisible characters alone would be an empty bubble. */
export function hasSomethingToSend(draft: Draft): boolean {
  return visibleText(shownText(draft)) !== '' || shownFiles(draft).length > 0;
}

/** Below zero when the text is too long. */
export function charactersLeftIn(draft: Draft): number {
  return LIMITS.messageBody - textLength(shownText(draft).trim());
}

export function withShownText(draft: Draft, text: string): Draft {
  return draft.edit ? { ...draft, edit: { ...draft.edit, text } } : { ...draft, text };
}

/** What is left once the composer's content has gone out. */
export function afterSending(draft: Draft): Draft {
  return draft.edit ? { ...draft, edit: null } : EMPTY_DRAFT;
}

/** Puts back what could not be sent, ahead of anything typed since. */
export function withUnsent(current: Draft, unsent: Draft): Draft {
  if (unsent.edit) return { ...current, edit: unsent.edit };
  const text = [unsent.text, current.text].filter((part) => part !== '').join('\n');
  const files = [...unsent.files, ...current.files];
  return { ...current, text, files, replyTo: current.replyTo ?? unsent.replyTo };
}

/** The messages whose text the draft holds a copy of. */
export function quotedIds({ replyTo, edit }: Draft): string[] {
  return [replyTo, edit?.original].flatMap((quote) => (quote && !quote.deleted ? [quote.id] : []));
}

/** Follows an edit or a deletion of a message that the draft quotes. */
export function withChangedQuote(draft: Draft, changed: Quote): Draft {
  const mended = withQuoteOf(draft, changed);
  if (draft.edit?.original.id !== changed.id) return mended;
  return { ...mended, edit: changed.deleted ? null : { ...draft.edit, original: changed } };
}
