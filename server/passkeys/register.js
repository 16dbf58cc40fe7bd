import {generateRegistrationOptions, verifyRegistrationResponse} from '@simplewebauthn/server';
import {COSEALG, decodeAttestationObject, isoBase64URL} from '@simplewebauthn/server/helpers';
import {parse as uuidBytes} from 'uuid';
import {lockAccount} from '../account/queries.js';
import {readAccount} from '../account/readAccount.js';
import {inTransaction} from '../database.js';
import {Refusal} from '../http/Refusal.js';
import {beginCeremony, CEREMONY_MS, finishCeremony, relyingPartyId} from './ceremony.js';
import {insertPasskey, selectCredentialIds} from './queries.js';

const MOST_PASSKEYS = 20;
const ALGORITHMS = [COSEALG.ES256, COSEALG.EdDSA, COSEALG.RS256];

function assertRoomForAnother(credentialIds) {
  if (credentialIds.length >= MOST_PASSKEYS) {
    throw new Refusal(409, 'tooManyPasskeys', `An account holds ${MOST_PASSKEYS} passkeys. Remove one first.`);
  }
}

/** We ask for no attestation. Given certificates anyway, the library would fetch whatever revocation lists they name. */
function hasCertificates({response}) {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  return !['none', 'packed'].includes(attestation.get('fmt')) || attestation.get('attStmt').has('x5c');
}

async function verifyNewCredential(credential, expectations) {
  if (hasCertificates(credential)) {
    return {verified: false};
  }
  const {verified, registrationInfo} = await verifyRegistrationResponse({
    ...expectations,
    response: credential,
    supportedAlgorithmIDs: ALGORITHMS,
  });
  return {verified: verified && registrationInfo.credential.id === credential.id, registrationInfo};
}

export async function registrationOptions(services, userId) {
  const {email} = await readAccount(services.pool, userId);
  const credentialIds = await selectCredentialIds(services.pool, userId);
  assertRoomForAnother(credentialIds);
  const options = await generateRegistrationOptions({
    rpName: 'Penlight',
    rpID: relyingPartyId(services.settings),
    userID: uuidBytes(userId),
    userName: email,
    userDisplayName: email,
    timeout: CEREMONY_MS,
    excludeCredentials: credentialIds.map((id) => ({id})),
    authenticatorSelection: {residentKey: 'required', userVerification: 'required'},
    supportedAlgorithmIDs: ALGORITHMS,
  });
  await beginCeremony(services, options, userId);
  return options;
}

export async function registerPasskey(services, userId, {credential, name}) {
  const {registrationInfo} = await finishCeremony(services, userId, (expectations) =>
    verifyNewCredential(credential, expectations),
  );
  const passkey = await inTransaction(services.pool, async (client) => {
    // Without the lock, two registrations at once could both pass the limit.
    await lockAccount(client, userId);
    assertRoomForAnother(await selectCredentialIds(client, userId));
    return insertPasskey(client, {userId, name, credential: registrationInfo.credential, now: services.clock.now()});
  });
  if (!passkey) {
    throw new Refusal(409, 'passkeyExists', 'That passkey is already registered.');
  }
  return passkey;
}
