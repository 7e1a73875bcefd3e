/** Returns the storage service over a Map. entries is the initial { key: text } content. */
export function createFakeStorage(entries = {}) {
  const texts = new Map(Object.entries(entries));
  let failureRules = [];
  let writeGate = null;

  function throwIfFailing(operation, keys) {
    if (failureRules.some((rule) => rule.operation === operation && (!rule.key || keys.includes(rule.key)))) {
      throw new Error(`Simulated ${operation} failure for ${keys.join(', ')}`);
    }
  }

  return {
    async get(key) {
      throwIfFailing('get', [key]);
      return texts.get(key) ?? null;
    },
    async set(key, text) {
      await writeGate;
      throwIfFailing('set', [key]);
      texts.set(key, text);
    },
    async remove(keys) {
      throwIfFailing('remove', keys);
      keys.forEach((key) => texts.delete(key));
    },

    getEntries: () => Object.fromEntries(texts),

    /** Makes operation ('get', 'set' or 'remove') reject for key, or for every key if key is omitted. */
    failOperation(operation, key) {
      failureRules.push({ operation, key });
    },
    clearFailures() {
      failureRules = [];
    },

    /** Keeps every set call pending until the returned function is called. */
    suspendWrites() {
      let resumeWrites;
      writeGate = new Promise((resolve) => {
        resumeWrites = resolve;
      });
      return resumeWrites;
    },
  };
}
