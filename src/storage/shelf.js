const AS_WRITTEN = {seal: (_key, text) => text, unseal: (_key, text) => text};

/**
 * A named part of the phone's storage. It keeps a JSON value under each `<name>/<kind>/<id>`.
 * `openCodec` resolves to the {seal, unseal} pair that stands between the JSON and the disk.
 */
export function createShelf(storage, name, openCodec = async () => AS_WRITTEN) {
  async function keysOf(kind) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(`${name}/${kind}/`));
  }

  return {
    /** One damaged value must not cost her the rest, so it is counted and left where it is. */
    async read(kind) {
      const {unseal} = await openCodec();
      const texts = Object.entries(await storage.getMany(await keysOf(kind)));
      const values = texts.flatMap(([key, text]) => {
        try {
          return [JSON.parse(unseal(key, text))];
        } catch {
          return [];
        }
      });
      return {values, damagedCount: texts.length - values.length};
    },

    async write(kind, valuesById) {
      const {seal} = await openCodec();
      const texts = Object.entries(valuesById).map(([id, value]) => {
        const key = `${name}/${kind}/${id}`;
        return [key, seal(key, JSON.stringify(value))];
      });
      await storage.setMany(Object.fromEntries(texts));
    },

    async remove(kind, ids) {
      await storage.removeMany(ids.map((id) => `${name}/${kind}/${id}`));
    },

    async clear(kind) {
      await storage.removeMany(await keysOf(kind));
    },
  };
}
