import {createSession} from '../src/api/session.js';
import {STORED_KINDS} from '../src/app/storedKinds.js';
import {createDatabase} from '../src/storage/database.js';
import {openApp, tap, type} from './app.js';
import {createPhone} from './phone.js';
import {createTestNetwork} from './standIns/network.js';

export const EMAIL = 'nurse@example.com';

/** Signs a phone in before launch, with no screen and no request. */
export async function signInPhone(phone, email = EMAIL) {
  const {stores, open, switchAccount} = createDatabase(phone, STORED_KINDS);
  await open();
  await switchAccount(email);
  await createSession({secrets: phone.secrets, thisPhone: stores.thisPhone}).start(
    phone.network.server.startSession(email),
  );
  return phone;
}

/** Like `openApp`, on a phone that is signed in to `server`. */
export async function openSignedIn({server, email, phone, ...options} = {}) {
  const newPhone = phone ?? createPhone({network: createTestNetwork(server)});
  return openApp({...options, phone: await signInPhone(newPhone, email)});
}

export async function requestCode(email = EMAIL) {
  await type('Email', email);
  await tap('Send code');
}

/** Goes through the Sign-in screen, which must be open. */
export async function signInWithCode(phone, email = EMAIL) {
  await requestCode(email);
  await type('Code', phone.network.server.mailedCodes.get(email));
}
