/** The list with this item in the place of the one with its id, or else at the end. */
export function upsert<Item extends { id: string }>(list: Item[], item: Item): Item[] {
  if (!list.some(({ id }) => id === item.id)) return [...list, item];
  return list.map((known) => (known.id === item.id ? item : known));
}
