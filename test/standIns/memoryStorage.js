export function createMemoryStorage() {
  const texts = new Map();
  return {
    texts,
    getAllKeys: async () => [...texts.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, texts.get(key) ?? null])),
    setMany: async (entries) => Object.entries(entries).forEach(([key, text]) => texts.set(key, text)),
    removeMany: async (keys) => keys.forEach((key) => texts.delete(key)),
  };
}

export function createMemorySecrets() {
  const values = new Map();
  return {
    values,
    get: async (name) => values.get(name) ?? null,
    set: async (name, value) => values.set(name, value),
    remove: async (name) => values.delete(name),
  };
}
