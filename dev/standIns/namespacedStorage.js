/** Keeps one stand-in's JSON values in `storage`, so that they survive a restart of the app. */
export function createNamespacedStorage(storage, namespace) {
  const prefix = `standIn:${namespace}:`;
  return {
    getValue: async key => JSON.parse((await storage.getItem(prefix + key)) ?? 'null'),
    setValue: (key, value) => storage.setItem(prefix + key, JSON.stringify(value)),
    removeValue: key => storage.removeItem(prefix + key),

    async listKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    },
  };
}
