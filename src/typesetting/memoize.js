/** Caches compute by its JSON arguments, and evicts the least recently used result beyond maxSize entries. */
export function memoize(compute, maxSize) {
  const results = new Map();
  return (...args) => {
    const key = JSON.stringify(args);
    const result = results.get(key) ?? compute(...args);
    results.delete(key);
    results.set(key, result);
    if (results.size > maxSize) results.delete(results.keys().next().value);
    return result;
  };
}
