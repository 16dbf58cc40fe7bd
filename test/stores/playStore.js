import {createPublicKey, randomUUID} from 'node:crypto';
import {DAY_MS, SECOND_MS} from '../../common/time.js';
import {createKey, readJwt, signJwt} from './signing.js';

const HOSTS = ['androidpublisher.googleapis.com', 'oauth2.googleapis.com', 'www.googleapis.com'];
const PACKAGE_NAME = 'app.penlight.nurse';
const PURCHASES = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const TOKEN_SECONDS = 3600;

function toResource({state, expiry, isTrial, isAcknowledged, accountId, productId, ...fields}) {
  const offerPhase = isTrial ? {freeTrial: {}} : {basePrice: {}};
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: accountId && {obfuscatedExternalAccountId: accountId},
    // The offer's id stays after its trial is over.
    lineItems: [{productId, expiryTime: new Date(expiry).toISOString(), offerDetails: {offerId: 'trial'}, offerPhase}],
    ...fields,
  };
}

/** Google's side of sign-in, the two purchase calls and Pub/Sub pushes, built from its libraries' types. */
export function createTestPlayStore(clock) {
  const [ourKey, googleKey] = [createKey('rsa'), createKey('rsa')];
  const accessToken = randomUUID();
  const routes = new Map();
  const settings = {
    GOOGLE_CLIENT_EMAIL: 'server@example.com',
    // As it stands in a service account's JSON file.
    GOOGLE_PRIVATE_KEY: ourKey.replaceAll('\n', '\\n'),
    GOOGLE_PUSH_AUDIENCE: 'https://api.example/billing/notifications/google',
    GOOGLE_PUSH_EMAIL: 'push@example.com',
  };

  function notification(content, {key = googleKey, ...claims} = {}) {
    const iat = Math.floor(Date.now() / SECOND_MS);
    const sender = {aud: settings.GOOGLE_PUSH_AUDIENCE, email: settings.GOOGLE_PUSH_EMAIL, email_verified: true};
    const payload = {iss: 'https://accounts.google.com', iat, exp: iat + TOKEN_SECONDS, ...sender, ...claims};
    const data = Buffer.from(JSON.stringify({packageName: PACKAGE_NAME, ...content})).toString('base64');
    return {
      path: '/billing/notifications/google',
      body: {message: {messageId: randomUUID(), data}},
      headers: {Authorization: `Bearer ${signJwt({alg: 'RS256', kid: 'test'}, payload, key)}`},
    };
  }

  /** Starts a paid month, or a trial. An option that `toResource` doesn't name is a field of Google's own. */
  function sell({acknowledgementsToFail = 0, ...fields} = {}) {
    const purchaseToken = randomUUID();
    const expiry = clock.now() + (fields.isTrial ? 14 : 30) * DAY_MS;
    const subscription = {state: 'ACTIVE', productId: 'penlight.pro', expiry, isAcknowledged: false, ...fields};
    const change = (changes) => Object.assign(subscription, changes);
    let acknowledgements = 0;

    routes.set(`GET ${PURCHASES}/subscriptionsv2/tokens/${purchaseToken}`, () =>
      Response.json(toResource(subscription)),
    );
    routes.set(`POST ${PURCHASES}/subscriptions/penlight.pro/tokens/${purchaseToken}:acknowledge`, () => {
      acknowledgements += 1;
      change({isAcknowledged: acknowledgements > acknowledgementsToFail});
      return new Response(null, {status: subscription.isAcknowledged ? 204 : 503});
    });

    return {
      receipt: {store: 'google', proof: purchaseToken},
      notification: (sender) => notification({subscriptionNotification: {purchaseToken}}, sender),
      isAcknowledged: () => subscription.isAcknowledged,
      countAcknowledgements: () => acknowledgements,
      renew: () => change({state: 'ACTIVE', isTrial: false, expiry: subscription.expiry + 30 * DAY_MS}),
      cancel: () => change({state: 'CANCELED'}),
      failPayment: () => change({state: 'IN_GRACE_PERIOD', expiry: subscription.expiry + 3 * DAY_MS}),
      hold: () => change({state: 'ON_HOLD'}),
      expire: () => change({state: 'EXPIRED'}),
      refund: () => change({state: 'EXPIRED', expiry: clock.now()}),
    };
  }

  async function signIn(request) {
    const claims = readJwt(new URLSearchParams(await request.text()).get('assertion'), ourKey);
    return claims?.iss === settings.GOOGLE_CLIENT_EMAIL
      ? Response.json({access_token: accessToken, expires_in: TOKEN_SECONDS})
      : Response.json({error: 'invalid_grant'}, {status: 400});
  }

  function answer(request) {
    const {pathname} = new URL(request.url);
    if (pathname === '/token') {
      return signIn(request);
    }
    if (pathname === '/oauth2/v1/certs') {
      return Response.json({test: createPublicKey(googleKey).export({type: 'spki', format: 'pem'})});
    }
    if (request.headers.get('Authorization') !== `Bearer ${accessToken}`) {
      return Response.json({error: {code: 401, message: 'Invalid Credentials'}}, {status: 401});
    }
    const route = routes.get(`${request.method} ${pathname}`);
    return route?.() ?? Response.json({error: {code: 400, message: 'Invalid Value'}}, {status: 400});
  }

  return {settings, hosts: HOSTS, answer, sell, testNotification: () => notification({testNotification: {}})};
}
