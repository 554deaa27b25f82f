/** Caches `compute` by its argument without eviction, so the set of arguments must be small. */
export function memoize<TKey, TValue>(compute: (key: TKey) => TValue): (key: TKey) => TValue {
  const cache = new Map<TKey, TValue>();
  return (key) => {
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };
}
