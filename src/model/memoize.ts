/** Defers `create` until the first call and returns the same value afterwards. */
export function createLazy<Value>(create: () => Value): () => Value {
  let cache: { value: Value } | undefined;
  return () => (cache ??= { value: create() }).value;
}

/** Caches by object identity. Stored entities are immutable, so an edit is always a cache miss. */
export function memoizeByIdentity<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, { value: Value }>();
  return (key) => {
    let entry = cache.get(key);
    if (!entry) {
      entry = { value: compute(key) };
      cache.set(key, entry);
    }
    return entry.value;
  };
}
