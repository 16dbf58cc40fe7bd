export const browserStorage = {
  getAllKeys: async () => Object.keys(localStorage),
  getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, localStorage.getItem(key)])),
  setMany: async (entries) => Object.entries(entries).forEach(([key, text]) => localStorage.setItem(key, text)),
  removeMany: async (keys) => keys.forEach((key) => localStorage.removeItem(key)),
};

// A browser has no keychain, so the key lies beside the data. Put no real patient in the preview.
export const browserSecrets = {
  get: async (name) => localStorage.getItem(`secret:${name}`),
  set: async (name, value) => localStorage.setItem(`secret:${name}`, value),
  remove: async (name) => localStorage.removeItem(`secret:${name}`),
};
