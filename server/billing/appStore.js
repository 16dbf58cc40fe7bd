import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';

// App Review buys in the sandbox. The library's other environments check no signatures, so they must never be here.
const HOSTS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};
// A signature only tells us which purchase to ask Apple about, so it needs no revocation lookup.
const ONLINE_CHECKS = false;

function connectTo(environment, {settings, appId, fetch, readPem}) {
  // The library's own request has no timeout.
  class Client extends AppStoreServerAPIClient {
    makeFetchRequest(path, query, method, body, headers) {
      return fetch(`${HOSTS[environment]}${path}?${query}`, {method, body, headers});
    }
  }
  const roots = [Buffer.from(readPem('APPLE_ROOT_CERTIFICATE'))];
  return {
    api: new Client(readPem('APPLE_PRIVATE_KEY'), settings.APPLE_KEY_ID, settings.APPLE_ISSUER_ID, appId, environment),
    verifier: new SignedDataVerifier(roots, ONLINE_CHECKS, environment, appId, Number(settings.APPLE_APP_ID)),
  };
}

function toStatus(appleStatus, renewal) {
  switch (appleStatus) {
    case Status.ACTIVE:
      return renewal.autoRenewStatus === AutoRenewStatus.OFF ? 'canceled' : 'active';
    case Status.BILLING_GRACE_PERIOD:
    case Status.BILLING_RETRY:
      return 'past_due';
    default:
      return 'expired';
  }
}

function toId({environment, originalTransactionId}) {
  return `${environment}:${originalTransactionId}`;
}

export function createAppStore(options) {
  const production = connectTo(Environment.PRODUCTION, options);
  const sandbox = connectTo(Environment.SANDBOX, options);

  function verifyInEither(verify) {
    return verify(production.verifier).catch(() => verify(sandbox.verifier));
  }

  async function idFromProof(signedTransaction) {
    return toId(await verifyInEither((verifier) => verifier.verifyAndDecodeTransaction(signedTransaction)));
  }

  async function idFromNotification({body}) {
    const {data} = await verifyInEither((verifier) => verifier.verifyAndDecodeNotification(body.signedPayload));
    return data?.signedTransactionInfo && idFromProof(data.signedTransactionInfo);
  }

  async function readPurchase(id) {
    const [environment, originalId] = id.split(':');
    const {api, verifier} = environment === Environment.SANDBOX ? sandbox : production;
    const {data: groups} = await api.getAllSubscriptionStatuses(originalId);
    const latest = groups
      .flatMap((group) => group.lastTransactions)
      .find(({originalTransactionId}) => originalTransactionId === originalId);
    if (!latest) {
      return null;
    }
    const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
    const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
    const isInGrace = latest.status === Status.BILLING_GRACE_PERIOD;
    return {
      status: toStatus(latest.status, renewal),
      isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
      periodEnd: transaction.expiresDate,
      accessUntil: isInGrace ? renewal.gracePeriodExpiresDate : transaction.expiresDate,
      accountId: transaction.appAccountToken,
    };
  }

  return {idFromProof, idFromNotification, readPurchase};
}
