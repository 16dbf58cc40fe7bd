import {SECOND_MS} from '../../common/time.js';
import {APP_ID} from '../appId.js';
import {Refusal} from '../http/Refusal.js';
import {assertSettings} from '../http/requireSettings.js';

// Well under the app's 10 s, since one purchase can take more than one call.
const STORE_TIMEOUT_MS = 4 * SECOND_MS;

const APPLE_SETTINGS = [
  'APPLE_APP_ID',
  'APPLE_ISSUER_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY',
  'APPLE_ROOT_CERTIFICATE',
];
const GOOGLE_SETTINGS = ['GOOGLE_CLIENT_EMAIL', 'GOOGLE_PRIVATE_KEY', 'GOOGLE_PUSH_AUDIENCE', 'GOOGLE_PUSH_EMAIL'];

/**
 * For each store's name, a function that gives its client. The libraries are large, so each loads on first use.
 *
 * A client has `idFromProof(proof)` and `idFromNotification(request)`, which throw unless what they are given is
 * genuine, and `readPurchase(id)`, which gives null or
 * {status, isTrial, periodEnd, accessUntil, accountId?, replaces?, needsAcknowledging?}.
 */
export function createStores(settings, send = fetch) {
  const options = {
    settings,
    appId: APP_ID,
    fetch: (url, request) => send(url, {...request, signal: AbortSignal.timeout(STORE_TIMEOUT_MS)}),
    // A key file's line breaks often reach a setting as the two characters \n.
    readPem: (name) => settings[name].replaceAll('\\n', '\n'),
  };

  function onFirstUse(neededSettings, create) {
    let client;
    return () => {
      assertSettings(settings, neededSettings);
      client ??= create().catch(() => {
        throw new Refusal(503, 'notConfigured', `The server can't use one of ${neededSettings.join(', ')}.`);
      });
      return client;
    };
  }

  return {
    apple: onFirstUse(APPLE_SETTINGS, async () => (await import('./appStore.js')).createAppStore(options)),
    google: onFirstUse(GOOGLE_SETTINGS, async () => (await import('./playStore.js')).createPlayStore(options)),
  };
}
