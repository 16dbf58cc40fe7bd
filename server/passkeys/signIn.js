import {generateAuthenticationOptions, verifyAuthenticationResponse} from '@simplewebauthn/server';
import {startSession} from '../auth/sessions.js';
import {Refusal} from '../http/Refusal.js';
import {beginCeremony, CEREMONY_MS, finishCeremony, relyingPartyId} from './ceremony.js';
import {recordUse, selectCredential} from './queries.js';

/** Names no account: the phone offers whichever passkeys it holds. */
export async function signInOptions(services) {
  const options = await generateAuthenticationOptions({
    rpID: relyingPartyId(services.settings),
    timeout: CEREMONY_MS,
    userVerification: 'required',
  });
  await beginCeremony(services, options, null);
  return options;
}

/** Gives a session token. */
export async function signInWithPasskey(services, {credential}) {
  const {pool, clock} = services;
  const stored = await selectCredential(pool, credential.id);
  if (!stored) {
    throw new Refusal(400, 'unknownPasskey', 'That passkey is not registered. Sign in with an emailed code.');
  }
  const {authenticationInfo} = await finishCeremony(services, null, (expectations) =>
    verifyAuthenticationResponse({...expectations, response: credential, credential: stored}),
  );
  await recordUse(pool, {credentialId: stored.id, counter: authenticationInfo.newCounter, now: clock.now()});
  return startSession(pool, stored.userId, clock.now());
}
