import {randomInt} from 'node:crypto';
import {emailSchema} from '../../server/auth/schemas.js';
import {refuse, reply} from './memoryServer.js';

const OPEN = {isOpen: true};
const ADDED_AT = new Date('2027-01-07T10:00').getTime();

/** Adds sign-in by code, sign-out and deletion. Returns each address's live code. */
export function addAccountRoutes(server) {
  const mailedCodes = new Map();

  function requestCode({body}) {
    const {data: email} = emailSchema.safeParse(body.email);
    if (!email) {
      return refuse(400, 'badRequest');
    }
    mailedCodes.set(email, String(randomInt(100_000, 1_000_000)));
  }

  function verifyCode({body}) {
    const email = emailSchema.parse(body.email);
    if (mailedCodes.get(email) !== body.code) {
      return refuse(400, mailedCodes.has(email) ? 'wrongCode' : 'codeExpired');
    }
    mailedCodes.delete(email);
    return {token: server.startSession(email).token};
  }

  server.route('POST /auth/code/request', requestCode, OPEN);
  server.route('POST /auth/code/verify', verifyCode, OPEN);
  server.route('GET /account', ({user}) => ({handle: null, role: null, ...user}));
  server.route('POST /auth/sign-out', ({token}) => {
    server.sessions.delete(token);
  });
  server.route('DELETE /account', ({user}) => {
    server.users.delete(user.email);
    server.sessions.forEach((owner, token) => owner === user && server.sessions.delete(token));
  });
  return mailedCodes;
}

export function addPasskeyRoutes(server) {
  const passkeys = new Map();
  const passkeysOf = ({email}) => [...passkeys.values()].filter((passkey) => passkey.email === email);

  function verifyPasskey({body}) {
    const passkey = passkeys.get(body.credential.id);
    return passkey ? {token: server.startSession(passkey.email).token} : refuse(400, 'unknownPasskey');
  }

  server.route('POST /auth/passkey/options', () => ({}), OPEN);
  server.route('POST /auth/passkey/verify', verifyPasskey, OPEN);
  server.route('GET /passkeys', ({user}) => ({passkeys: passkeysOf(user)}));
  server.route('POST /passkeys/options', ({user}) => ({excludeCredentials: passkeysOf(user)}));
  server.route('POST /passkeys', ({user, body: {credential, name}}) => {
    passkeys.set(credential.id, {id: credential.id, name, email: user.email, createdAt: ADDED_AT, lastUsedAt: null});
    return reply(201, passkeys.get(credential.id));
  });
  server.route('DELETE /passkeys/:id', ({params}) => {
    passkeys.delete(params.id);
  });
}
