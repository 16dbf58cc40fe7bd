const AS_WRITTEN = {seal: (_key, text) => text, unseal: (_key, text) => text};

function parseOrNull(readText) {
  try {
    return JSON.parse(readText());
  } catch {
    return null;
  }
}

/**
 * A named part of the phone's storage. It keeps a JSON value under each `<name>/<kind>/<id>`.
 * `openCodec` resolves to the {seal, unseal} pair that stands between the JSON and the disk.
 */
export function createShelf(storage, name, openCodec = async () => AS_WRITTEN) {
  const keyOf = (kind, id = '') => `${name}/${kind}/${id}`;

  async function keysOf(kind) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(keyOf(kind)));
  }

  return {
    /** One damaged value must not cost her the rest, so it is left where it is and listed in `damagedIds`. */
    async read(kind, isSound) {
      const {unseal} = await openCodec();
      const values = [];
      const damagedIds = [];
      for (const [key, text] of Object.entries(await storage.getMany(await keysOf(kind)))) {
        const value = parseOrNull(() => unseal(key, text));
        if (value && isSound(value)) {
          values.push(value);
        } else {
          damagedIds.push(key.slice(keyOf(kind).length));
        }
      }
      return {values, damagedIds};
    },

    async write(kind, valuesById) {
      const {seal} = await openCodec();
      const texts = Object.entries(valuesById).map(([id, value]) => {
        const key = keyOf(kind, id);
        return [key, seal(key, JSON.stringify(value))];
      });
      await storage.setMany(Object.fromEntries(texts));
    },

    async remove(kind, ids) {
      await storage.removeMany(ids.map((id) => keyOf(kind, id)));
    },

    async clear(kind) {
      await storage.removeMany(await keysOf(kind));
    },
  };
}
