import {createCipher, createKey} from './cipher.js';
import {createShelf} from './shelf.js';
import {StorageError} from './StorageError.js';

const NAME = 'vault';
const KEY_NAME = 'vaultKey';

function opens(cipher, place, sealed) {
  try {
    cipher.unseal(place, sealed);
    return true;
  } catch {
    return false;
  }
}

/** The shelf for patient data, encrypted under a key that never leaves this phone. */
export function createVault({storage, secrets}) {
  let opening = null;

  async function sealedKeys() {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(`${NAME}/`));
  }

  // The first record nearly always settles it, so launch doesn't read the whole vault twice.
  async function opensAny(cipher, places) {
    for (const place of places) {
      const texts = await storage.getMany([place]);
      if (opens(cipher, place, texts[place])) {
        return true;
      }
    }
    return false;
  }

  async function findCipher() {
    const key = await secrets.get(KEY_NAME);
    const places = await sealedKeys();
    if (places.length === 0) {
      return createCipher(key ?? (await storeNewKey()));
    }
    const cipher = key && createCipher(key);
    if (!cipher || !(await opensAny(cipher, places))) {
      throw new StorageError('keyLost');
    }
    return cipher;
  }

  async function storeNewKey() {
    const key = createKey();
    await secrets.set(KEY_NAME, key);
    return key;
  }

  // Stores open at the same moment, and have to share one key. A failure is forgotten, so that she can retry.
  function openCipher() {
    opening ??= findCipher().catch((error) => {
      opening = null;
      throw error;
    });
    return opening;
  }

  return {
    ...createShelf(storage, NAME, openCipher),
    erase: async () => storage.removeMany(await sealedKeys()),
  };
}
