import {Buffer} from 'buffer';
import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {managedNonce, randomBytes} from '@noble/ciphers/utils.js';

const KEY_BYTES = 32;
const aead = managedNonce(xchacha20poly1305);

export function createKey() {
  return Buffer.from(randomBytes(KEY_BYTES)).toString('base64');
}

/** Text is sealed to its `place`, so one patient's record can't be opened as another's. */
export function createCipher(key) {
  const keyBytes = Buffer.from(key, 'base64');
  return {
    seal: (place, text) =>
      Buffer.from(aead(keyBytes, Buffer.from(place)).encrypt(Buffer.from(text))).toString('base64'),
    unseal: (place, sealed) =>
      Buffer.from(aead(keyBytes, Buffer.from(place)).decrypt(Buffer.from(sealed, 'base64'))).toString(),
  };
}
