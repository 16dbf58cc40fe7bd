import {androidpublisher} from '@googleapis/androidpublisher';
import {JWT, OAuth2Client} from 'google-auth-library';

const PRODUCT_ID = 'penlight.pro';
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

// A purchase in any other state hasn't been paid for.
const STATUSES = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'canceled',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'past_due',
  SUBSCRIPTION_STATE_ON_HOLD: 'past_due',
  SUBSCRIPTION_STATE_PAUSED: 'expired',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
};

function toPurchase(subscription) {
  const status = STATUSES[subscription.subscriptionState];
  const item = subscription.lineItems?.find(({productId, expiryTime}) => productId === PRODUCT_ID && expiryTime);
  if (!status || !item) {
    return null;
  }
  // Someone who subscribes again inside Google Play is known only by her earlier purchase.
  const earlier = subscription.outOfAppPurchaseContext;
  const account = subscription.externalAccountIdentifiers ?? earlier?.expiredExternalAccountIdentifiers;
  const expiry = Date.parse(item.expiryTime);
  return {
    status,
    isTrial: Boolean(item.offerPhase?.freeTrial),
    periodEnd: expiry,
    // Google moves the expiry to the end of a grace period by itself.
    accessUntil: expiry,
    accountId: account?.obfuscatedExternalAccountId,
    replaces: subscription.linkedPurchaseToken ?? earlier?.expiredPurchaseToken,
    needsAcknowledging: status !== 'expired' && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

export function createPlayStore({settings, appId: packageName, fetch, readPem}) {
  const transporterOptions = {fetchImplementation: fetch};
  // Given its credentials, the library never looks for them at a cloud's metadata address.
  const auth = new JWT({
    email: settings.GOOGLE_CLIENT_EMAIL,
    key: readPem('GOOGLE_PRIVATE_KEY'),
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions,
  });
  const {purchases} = androidpublisher({version: 'v3', auth, retry: false});
  const pushVerifier = new OAuth2Client({transporterOptions});

  async function idFromNotification({headers, body}) {
    const idToken = headers.authorization?.replace(/^Bearer /, '');
    const sender = (await pushVerifier.verifyIdToken({idToken, audience: settings.GOOGLE_PUSH_AUDIENCE})).getPayload();
    if (sender.email !== settings.GOOGLE_PUSH_EMAIL || !sender.email_verified) {
      throw new Error('The push was signed for another account');
    }
    const notification = JSON.parse(Buffer.from(body.message.data, 'base64'));
    return (notification.subscriptionNotification ?? notification.voidedPurchaseNotification)?.purchaseToken;
  }

  async function readPurchase(token) {
    try {
      return toPurchase((await purchases.subscriptionsv2.get({packageName, token})).data);
    } catch (error) {
      // A 400 from the sign-in step is about our own key, and says nothing of her token.
      if (UNKNOWN_TOKEN_STATUSES.includes(error.status) && error.config.method === 'GET') {
        return null;
      }
      throw error;
    }
  }

  return {
    idFromProof: async (token) => token,
    idFromNotification,
    readPurchase,
    acknowledge: (token) =>
      purchases.subscriptions.acknowledge({packageName, subscriptionId: PRODUCT_ID, token, requestBody: {}}),
  };
}
