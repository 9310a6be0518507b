import { replaceEqualDeep } from '@tanstack/react-query';
import type { Row } from './rows';

/**
 * Answers with a function that hands back the same object for each row that has not changed since
 * its last call, and the same list if none has. Most steps of a delivery change nothing that shows.
 */
export function createRowKeeper(): (rows: Row[]) => Row[] {
  let kept: Row[] = [];
  return (fresh) => {
    const keptById = new Map(kept.map((row) => [row.message.id, row]));
    const rows = fresh.map((row) => {
      const known = keptById.get(row.message.id);
      return known && replaceEqualDeep(known, row) === known ? known : row;
    });
    if (rows.length !== kept.length || rows.some((row, index) => row !== kept[index])) kept = rows;
    return kept;
  };
}
