/** Caches `compute` per argument identity. Arguments must be immutable. */
export function memoizeByReference<Argument extends object, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  return memoizeIn(new WeakMap(), compute)
}

/** Caches `compute` per string argument. The cache is never cleared, so keys must be few. */
export function memoizeByKey<Key extends string, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  return memoizeIn(new Map(), compute)
}

interface Cache<Key, Value> {
  has(key: Key): boolean
  get(key: Key): Value | undefined
  set(key: Key, value: Value): unknown
}

function memoizeIn<Key, Result>(
  cache: Cache<Key, Result>,
  compute: (key: Key) => Result,
): (key: Key) => Result {
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key))
    return cache.get(key) as Result
  }
}
