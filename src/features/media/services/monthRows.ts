import type { MediaItem } from '@porchlight/contract';
import { format, isSameYear } from 'date-fns';

export const COLUMNS = 3;

export interface GridRow {
  key: string;
  /** Set on a month's first row: "January", or "December 2026" in another year. */
  month: string | undefined;
  items: MediaItem[];
}

export function inMonthRows(items: MediaItem[], now: number): GridRow[] {
  const rows: GridRow[] = [];
  let lastMonth = '';
  for (const item of items) {
    const month = format(item.createdAt, isSameYear(item.createdAt, now) ? 'MMMM' : 'MMMM yyyy');
    const row = month === lastMonth ? rows.at(-1) : undefined;
    if (row && row.items.length < COLUMNS) row.items.push(item);
    else rows.push({ key: item.id, month: row ? undefined : month, items: [item] });
    lastMonth = month;
  }
  return rows;
}
