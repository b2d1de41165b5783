/** Computes `derive` once for each object that it is given. */
export const cachedByIdentity = <Key extends object, Value>(derive: (key: Key) => Value): ((key: Key) => Value) => {
  const cache = new WeakMap<Key, Value>();
  return (key) => cache.get(key) ?? cache.set(key, derive(key)).get(key)!;
};
