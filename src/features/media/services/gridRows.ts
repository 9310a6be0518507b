/** A message's pictures in rows of at most three, as even as they can be, the shorter ones first. */
export function inGridRows<Item>(items: Item[]): Item[][] {
  // Three side by side would be tiny, so the first gets a row of its own.
  const rowCount = items.length === 3 ? 2 : Math.ceil(items.length / 3);
  const left = [...items];
  return Array.from({ length: rowCount }, (_, row) =>
    left.splice(0, Math.floor(left.length / (rowCount - row))),
  );
}
