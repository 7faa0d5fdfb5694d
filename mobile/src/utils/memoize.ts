interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

function memoizeInCache<Key, Value>(cache: Cache<Key, Value>, compute: (key: Key) => Value): (key: Key) => Value {
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}

/** Caches `compute` by the identity of its argument, which must be immutable, as records and the store's arrays are. */
export function memoizeByIdentity<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  return memoizeInCache(new WeakMap<Key, Value>(), compute);
}

/** Caches `compute` by the value of its argument. Nothing is evicted, so it suits keys that recur, such as dates. */
export function memoizeByValue<Key extends string | number, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  return memoizeInCache(new Map<Key, Value>(), compute);
}
