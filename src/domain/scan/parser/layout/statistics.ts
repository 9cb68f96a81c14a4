import { findMaximum } from '../../../common/collections'

/** Returns the upper median of `values`, or 0 when it is empty. */
export function getMedian(values: readonly number[]): number {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)] ?? 0
}

/** Returns the first item with the highest score. `getScore` runs once for each item. */
export function findBest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scoredItems = items.map((item) => ({ item, score: getScore(item) }))
  return findMaximum(scoredItems, (left, right) => left.score - right.score)?.item
}
