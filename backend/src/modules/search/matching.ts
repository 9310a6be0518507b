import { and, like, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { messages } from '../../db/schema/messages';

/** As `search_pieces` cuts them in the database. */
const PIECE_LENGTH = 3;

/** These are parts of so many words that listing their messages costs more than it narrows. */
const EVERYWHERE = /^([a-z]|an|as|at|be|de|en|es|he|in|is|it|la|le|me|no|on|or|se|so|te|to|we)$/;

/** The rule for a match. Both the text and the words are folded. */
export function containsEvery(searchText: SQLWrapper, words: string[]): SQL | undefined {
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return and(...patterns.map((pattern) => like(sql`${searchText}`, pattern)));
}

function quote(piece: string): string {
  return `'${piece.replace(/['\\]/g, '$&$&')}'`;
}

/** A word that is shorter than a piece is the start of one, wherever in a message it stands. */
function termsOf(word: string): string[] {
  const letters = Array.from(word);
  if (letters.length < PIECE_LENGTH) return [`${quote(word)}:*`];
  return Array.from({ length: letters.length - PIECE_LENGTH + 1 }, (_, start) =>
    quote(letters.slice(start, start + PIECE_LENGTH).join('')),
  );
}

/** What the index can answer. It holds for every match, and for a few other messages too. */
export function hasPiecesOf(words: string[]): SQL {
  const telling = words.filter((word) => !EVERYWHERE.test(word));
  const terms = new Set((telling.length > 0 ? telling : words).flatMap(termsOf));
  // The index leaves out empty texts, so PostgreSQL uses it only for a query that does too.
  return sql`${messages.searchText} <> ''
    and search_pieces(${messages.searchText}) @@ ${[...terms].join(' & ')}::tsquery`;
}
