import type { NamedEmoji, Section } from './catalog';

export type GridRow = { section: Section['title'] } & (
  { kind: 'title' } | { kind: 'emojis'; emojis: NamedEmoji[] }
);

/** Each section that has any emoji becomes its title, then rows of at most `columns`. */
export function toGridRows(sections: Section[], columns: number): GridRow[] {
  const rows: GridRow[] = [];
  for (const { title: section, emojis } of sections) {
    if (emojis.length > 0) rows.push({ kind: 'title', section });
    for (let start = 0; start < emojis.length; start += columns) {
      rows.push({ kind: 'emojis', section, emojis: emojis.slice(start, start + columns) });
    }
  }
  return rows;
}
