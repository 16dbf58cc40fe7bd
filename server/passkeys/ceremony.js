import {MINUTE_MS} from '../../common/time.js';
import {Refusal} from '../http/Refusal.js';
import {insertChallenge, takeChallenge} from './queries.js';

export const CEREMONY_MS = 5 * MINUTE_MS;

export function relyingPartyId({PASSKEY_ORIGIN}) {
  return new URL(PASSKEY_ORIGIN).hostname;
}

/** iOS signs as the site. Android signs as the app's certificate. */
function allowedOrigins({PASSKEY_ORIGIN, ANDROID_CERT_FINGERPRINTS = []}) {
  const hashes = ANDROID_CERT_FINGERPRINTS.map((hex) => Buffer.from(hex.replaceAll(':', ''), 'hex'));
  return [
    new URL(PASSKEY_ORIGIN).origin,
    ...hashes.map((hash) => `android:apk-key-hash:${hash.toString('base64url')}`),
  ];
}

/** `userId` is null for a sign-in, where nobody is known yet. */
export async function beginCeremony({pool, clock}, {challenge}, userId) {
  await insertChallenge(pool, {challenge, userId, expiresAt: clock.now() + CEREMONY_MS});
}

/** Gives the result of `verify(expectations)` if it passes and answers a challenge that we set this user. */
export async function finishCeremony({pool, clock, settings}, userId, verify) {
  let challenge;
  // The library throws for every kind of bad answer. The challenge is looked up after it, so that
  // a failure of the database isn't taken for one.
  const result = await verify({
    expectedChallenge(answered) {
      challenge = answered;
      return typeof answered === 'string' && /^[\w-]+$/.test(answered);
    },
    expectedOrigin: allowedOrigins(settings),
    expectedRPID: relyingPartyId(settings),
  }).catch(() => ({verified: false}));

  if (!result.verified || !(await takeChallenge(pool, {challenge, userId, now: clock.now()}))) {
    throw new Refusal(400, 'passkeyRefused', "The passkey couldn't be verified. Try again, or use an emailed code.");
  }
  return result;
}
