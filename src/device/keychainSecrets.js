import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

// Readable while the phone is locked, and never copied to a backup or to another phone.
const THIS_DEVICE_ONLY = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

export const keychainSecrets = {
  /** Null means that there is no such secret. A keychain that can't be read throws. */
  async get(name) {
    const entry = await getGenericPassword({service: name});
    return entry ? entry.password : null;
  },

  async set(name, value) {
    if (!(await setGenericPassword(name, value, {service: name, ...THIS_DEVICE_ONLY}))) {
      throw new Error(`The keychain did not store ${name}`);
    }
  },

  async remove(name) {
    await resetGenericPassword({service: name});
  },
};
