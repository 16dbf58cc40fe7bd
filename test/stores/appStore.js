import {randomUUID} from 'node:crypto';
import {AutoRenewStatus, Status} from '@apple/app-store-server-library';
import {DAY_MS} from '../../common/time.js';
import {createCertificateChain, createKey, readJwt} from './signing.js';

const BUNDLE_ID = 'app.penlight.nurse';
const APP_APPLE_ID = 1234567890;
const ENVIRONMENTS = {'api.storekit.apple.com': 'Production', 'api.storekit-sandbox.apple.com': 'Sandbox'};

/** The App Store's side of the subscription status call and of notifications, built from its library's types. */
export function createTestAppStore(clock) {
  const chain = createCertificateChain();
  const subscriptions = new Map();
  const settings = {
    APPLE_APP_ID: String(APP_APPLE_ID),
    APPLE_ISSUER_ID: randomUUID(),
    APPLE_KEY_ID: 'TESTKEY',
    APPLE_PRIVATE_KEY: createKey('ec'),
    APPLE_ROOT_CERTIFICATE: chain.root,
  };

  function describe({status, autoRenewStatus, gracePeriodExpiresDate, signer, ...transaction}) {
    const {environment, originalTransactionId} = transaction;
    const signedDate = clock.now();
    return {
      status,
      originalTransactionId,
      signedTransactionInfo: signer.sign({...transaction, signedDate}),
      signedRenewalInfo: signer.sign({environment, autoRenewStatus, gracePeriodExpiresDate, signedDate}),
    };
  }

  function notification(data, signer = chain) {
    const app = {bundleId: BUNDLE_ID, appAppleId: APP_APPLE_ID, environment: 'Production'};
    const payload = {notificationUUID: randomUUID(), version: '2.0', signedDate: clock.now(), data: {...app, ...data}};
    return {path: '/billing/notifications/apple', body: {signedPayload: signer.sign(payload)}};
  }

  /** Starts a paid month, or a trial. Other options, and those of `change`, are fields of Apple's own. */
  function sell({isTrial, accountId, ...fields} = {}) {
    const subscription = {
      originalTransactionId: String(subscriptions.size + 1),
      bundleId: BUNDLE_ID,
      productId: 'penlight.pro.monthly',
      environment: 'Production',
      expiresDate: clock.now() + (isTrial ? 14 : 30) * DAY_MS,
      offerDiscountType: isTrial ? 'FREE_TRIAL' : undefined,
      appAccountToken: accountId,
      status: Status.ACTIVE,
      autoRenewStatus: AutoRenewStatus.ON,
      signer: chain,
      ...fields,
    };
    subscriptions.set(subscription.originalTransactionId, subscription);
    const change = (changes) => Object.assign(subscription, changes);
    const daysAfterExpiry = (days) => subscription.expiresDate + days * DAY_MS;

    return {
      receipt: {store: 'apple', proof: describe(subscription).signedTransactionInfo},
      notification: () =>
        notification({...describe(subscription), environment: subscription.environment}, subscription.signer),
      change,
      renew: () => change({status: Status.ACTIVE, offerDiscountType: undefined, expiresDate: daysAfterExpiry(30)}),
      cancel: () => change({autoRenewStatus: AutoRenewStatus.OFF}),
      failPayment: () => change({status: Status.BILLING_GRACE_PERIOD, gracePeriodExpiresDate: daysAfterExpiry(3)}),
      hold: () => change({status: Status.BILLING_RETRY}),
      expire: () => change({status: Status.EXPIRED}),
      refund: () => change({status: Status.REVOKED}),
    };
  }

  function answer(request) {
    const {host, pathname} = new URL(request.url);
    const claims = readJwt(request.headers.get('Authorization').replace('Bearer ', ''), settings.APPLE_PRIVATE_KEY);
    if (claims?.bid !== BUNDLE_ID || claims.iss !== settings.APPLE_ISSUER_ID) {
      return new Response(null, {status: 401});
    }
    const subscription = subscriptions.get(pathname.replace('/inApps/v1/subscriptions/', ''));
    if (subscription?.environment !== ENVIRONMENTS[host]) {
      return Response.json({errorCode: 4040010, errorMessage: 'Transaction id not found.'}, {status: 404});
    }
    return Response.json({data: [{subscriptionGroupIdentifier: '1', lastTransactions: [describe(subscription)]}]});
  }

  return {settings, hosts: Object.keys(ENVIRONMENTS), answer, sell, testNotification: () => notification({})};
}
