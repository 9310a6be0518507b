// One collator for all, since `localeCompare` may build another for each comparison.
const collator = new Intl.Collator();

export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}
