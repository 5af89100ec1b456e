export function sumOf<T>(
  items: readonly T[],
  amount: (item: T) => number,
): number {
  return items.reduce((sum, item) => sum + amount(item), 0);
}

/** A sorted copy. Later keys settle ties in earlier ones. */
export function sortedBy<T>(
  items: readonly T[],
  ...keys: ((item: T) => string | number)[]
): T[] {
  return [...items].sort((first, second) => {
    for (const key of keys) {
      const a = key(first);
      const b = key(second);
      if (a !== b) return a < b ? -1 : 1;
    }
    return 0;
  });
}

export function groupedBy<T, Key>(
  items: Iterable<T>,
  keyOf: (item: T) => Key,
): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const distinct = <T>(items: Iterable<T>): T[] =>
  Array.from(new Set(items));

export const isPresent = <T>(value: T | null | undefined): value is T =>
  value !== null && value !== undefined;
