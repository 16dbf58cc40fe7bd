import {createApi} from '../api/api.js';
import {createSession} from '../api/session.js';
import {createSync} from '../sync/sync.js';
import {createTelemetry} from '../telemetry/telemetry.js';

/** The phone's dealings with our server. None of them reads or changes a patient. */
export function createAccount({network, secrets, clock}, database) {
  const {stores} = database;
  const session = createSession({secrets, thisPhone: stores.thisPhone});
  const api = createApi({network, session});
  const sync = createSync({stores, session, clock});
  const telemetry = createTelemetry({api, stores, clock});

  async function endSession() {
    const hasEnded = await session.end();
    await sync.stop();
    return hasEnded;
  }

  // In this order, wherever the app is killed, no session is ever paired with another account's records.
  async function startSession({token, userId, email}) {
    if (session.getEmail() !== email && !(await endSession())) {
      return {error: 'signIn.notSaved'};
    }
    const hasSetAside = await database.switchAccount(email);
    return (await session.start({token, userId, email})) ? {email, hasSetAside} : {error: 'signIn.notSaved'};
  }

  /** Takes the token for a code or a passkey. Resolves to {email, hasSetAside} or to {error}. */
  async function signIn(token) {
    const {data, error} = await api.get('/account', undefined, {token});
    if (error) {
      return {error};
    }
    return startSession({token, userId: data.id, email: data.email}).catch(() => ({error: 'signIn.notSaved'}));
  }

  /** It doesn't wait for the server, so she can sign out with no signal. Resolves to whether she is signed out. */
  async function signOut() {
    const token = await session.getToken().catch(() => null);
    const hasEnded = await endSession();
    if (hasEnded && token) {
      api.post('/auth/sign-out', undefined, {token});
    }
    return hasEnded;
  }

  return {api, sync, telemetry, signIn, signOut, endSession};
}
