import {generateKeyPairSync, hash, randomBytes, sign} from 'node:crypto';
import {isoCBOR} from '@simplewebauthn/server/helpers';

const FLAGS = {userPresent: 0x01, userVerified: 0x04, hasCredential: 0x40};
const ID_BYTES = 32;
const NO_MODEL_ID = Buffer.alloc(16);

function base64url(bytes) {
  return Buffer.from(bytes).toString('base64url');
}

/** A P-256 key for ES256, by COSE's numbers. */
function coseKey(publicKey) {
  const {x, y} = publicKey.export({format: 'jwk'});
  const key = new Map().set(1, 2).set(3, -7).set(-1, 1);
  return isoCBOR.encode(key.set(-2, Buffer.from(x, 'base64url')).set(-3, Buffer.from(y, 'base64url')));
}

/** One passkey, in software. `create` and `get` take the server's options, and ways to depart from an honest answer. */
export function createAuthenticator(ownOrigin) {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const idBytes = randomBytes(ID_BYTES);
  const identity = {id: base64url(idBytes), rawId: base64url(idBytes), type: 'public-key', clientExtensionResults: {}};

  function clientData(type, {challenge}, {origin = ownOrigin}) {
    return JSON.stringify({type, challenge, origin});
  }

  function authenticatorData(rpId, extraFlags, {isUnlocked = true, counter = 0}) {
    const flagsAndCounter = Buffer.alloc(5);
    flagsAndCounter.writeUInt8(FLAGS.userPresent + (isUnlocked ? FLAGS.userVerified : 0) + extraFlags);
    flagsAndCounter.writeUInt32BE(counter, 1);
    return Buffer.concat([hash('sha256', rpId, 'buffer'), flagsAndCounter]);
  }

  function create(options, changes = {}) {
    const header = authenticatorData(options.rp.id, FLAGS.hasCredential, changes);
    const authData = Buffer.concat([header, NO_MODEL_ID, Buffer.from([0, ID_BYTES]), idBytes, coseKey(publicKey)]);
    const attestation = new Map(Object.entries({fmt: 'none', attStmt: new Map(), authData}));
    const response = {
      clientDataJSON: base64url(clientData('webauthn.create', options, changes)),
      attestationObject: base64url(isoCBOR.encode(attestation)),
      transports: ['internal'],
    };
    return {...identity, response};
  }

  function get(options, changes = {}) {
    const client = clientData('webauthn.get', options, changes);
    const data = authenticatorData(options.rpId, 0, changes);
    const response = {
      clientDataJSON: base64url(client),
      authenticatorData: base64url(data),
      signature: base64url(sign('sha256', Buffer.concat([data, hash('sha256', client, 'buffer')]), privateKey)),
    };
    return {...identity, response};
  }

  return {id: identity.id, create, get};
}
