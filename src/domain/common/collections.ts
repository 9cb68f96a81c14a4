export function compareStrings(left: string, right: string): number {
  if (left === right) return 0
  return left < right ? -1 : 1
}

/** Returns a copy of `items` in ascending order of `getKey`. */
export function sortAscending<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  return [...items].sort((left, right) => compareStrings(getKey(left), getKey(right)))
}

/** Returns a copy of `items` in descending order of `getKey`. */
export function sortDescending<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  return [...items].sort((left, right) => compareStrings(getKey(right), getKey(left)))
}

/** Returns the item that `compare` ranks highest, or undefined when `items` is empty. */
export function findMaximum<Item>(
  items: readonly Item[],
  compare: (left: Item, right: Item) => number,
): Item | undefined {
  if (items.length === 0) return undefined
  return items.reduce((maximum, item) => (compare(item, maximum) > 0 ? item : maximum))
}

/** `Map.groupBy`, which Hermes lacks. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>()
  items.forEach((item) => {
    const key = getKey(item)
    const group = groups.get(key)
    if (group) group.push(item)
    else groups.set(key, [item])
  })
  return groups
}
