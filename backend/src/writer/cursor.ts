import { Refusal } from '../errors';

/** A place in the history of changes. To a phone it is an opaque string. */
export interface Cursor {
  epoch: string;
  number: number;
}

export function formatCursor({ epoch, number }: Cursor): string {
  return `${epoch}.${number}`;
}

export function parseCursor(text: string): Cursor {
  const [, epoch, number] = /^([\da-f-]{36})\.(\d{1,15})$/.exec(text) ?? [];
  if (!epoch) {
    throw new Refusal('invalid', 'That is not a cursor from this server.', { field: 'since' });
  }
  return { epoch, number: Number(number) };
}
