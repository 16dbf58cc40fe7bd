import {recheckDuePurchases} from '../../server/billing/checkPurchase.js';
import {requireAccess} from '../../server/billing/requireAccess.js';
import {createStores} from '../../server/billing/stores.js';
import {startServer} from '../server/server.js';
import {createTestAppStore} from './appStore.js';
import {createTestPlayStore} from './playStore.js';

/** The real server and the stores' real libraries, whose every request is answered in this process by a stand-in. */
export async function startServerWithStores(settings = {}) {
  const clock = {now: () => server.clock.now()};
  const apple = createTestAppStore(clock);
  const google = createTestPlayStore(clock);
  const internet = {
    answer: async (request) =>
      [apple, google].find(({hosts}) => hosts.includes(new URL(request.url).host)).answer(request),
  };
  const stores = createStores({...apple.settings, ...google.settings, ...settings}, (url, {method, headers, body}) =>
    internet.answer(new Request(url, {method, headers, body})),
  );
  const server = await startServer({stores});

  /** The status that a paid call of hers would get. */
  function paidCall(nurse) {
    return new Promise((resolve) => {
      requireAccess(server)({userId: nurse.id}, null, () => resolve(200)).catch((error) => resolve(error.status));
    });
  }

  return {
    server,
    apple,
    google,
    internet,
    paidCall,
    /** Sends a purchase as a phone would, and gives the entitlement. */
    show: async (phone, purchase) => (await phone.post('/billing/purchases', purchase.receipt)).body.entitlement,
    entitlementOf: async (nurse) => (await nurse.get('/billing/entitlement')).body.entitlement,
    notify: async ({path, body, headers}) => (await server.post(path, body, headers)).status,
    recheck: () => recheckDuePurchases(server.services, new AbortController().signal),
  };
}
