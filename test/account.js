import {createSession} from '../src/api/session.js';
import {openApp} from './app.js';
import {createPhone, openStores} from './phone.js';
import {createTestNetwork} from './standIns/network.js';

export const EMAIL = 'nurse@example.com';

/** Signs a phone in without its screens, before launch. */
export async function signInPhone(phone, email = EMAIL) {
  const {thisPhone} = await openStores(phone);
  await createSession({secrets: phone.secrets, thisPhone}).start(phone.network.server.startSession(email));
  return phone;
}

/** Like `openApp`, on a phone that is signed in to `server`. */
export async function openSignedIn({server, email, phone, ...options} = {}) {
  const newPhone = phone ?? createPhone({network: createTestNetwork(server)});
  return openApp({...options, phone: await signInPhone(newPhone, email)});
}
