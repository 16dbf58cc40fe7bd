import {createAuthenticator} from '../authenticator.js';
import {codeIn, newEmail} from '../mail.js';
import {ceChange} from '../syncChanges.js';
import {PRIVATE_TEXT, repeat} from './parts.js';

async function newPasskey({server, nurse}) {
  const authenticator = createAuthenticator(server.services.settings.PASSKEY_ORIGIN);
  const credential = authenticator.create((await nurse.post('/passkeys/options')).body);
  return {authenticator, body: {credential, name: PRIVATE_TEXT}};
}

async function addPasskey(scene) {
  const {authenticator, body} = await newPasskey(scene);
  return {authenticator, id: (await scene.nurse.post('/passkeys', body)).body.id};
}

function courses({batch, count, title}) {
  return {changes: Array.from({length: count}, (_, index) => ceChange(`${batch}-${index}`, {title}))};
}

function logCourses({nurse, size}) {
  return repeat(4 * size, (batch) => nurse.put('/sync', courses({batch, count: 25, title: PRIVATE_TEXT})));
}

export const ACCOUNT_CALLS = {
  'HEAD /ping': () => ({}),
  'GET /health': () => ({}),
  'POST /telemetry': ({size}) => ({
    body: {events: Array(5 * size).fill({event: 'crashed', tier: 'pro', screen: 'About', errorCode: 'Error'})},
  }),

  'POST /auth/code/request': ({nurse}) => ({body: {email: nurse.email}}),
  'POST /auth/code/verify': async ({server, nurse: {email}}) => {
    await server.post('/auth/code/request', {email});
    return {body: {email, code: codeIn(server.mails.at(-1))}};
  },
  'POST /auth/sign-out': () => ({}),
  'GET /account': () => ({}),
  'DELETE /account': () => ({}),
  'GET /delete-account': () => ({}),
  'POST /delete-account': () => ({
    form: {email: newEmail()},
    headers: {'content-type': 'application/x-www-form-urlencoded'},
  }),

  'POST /auth/passkey/options': () => ({}),
  // A passkey's answer is as good as its owner's token, so this one is a third person's.
  'POST /auth/passkey/verify': async (scene) => {
    const {authenticator} = await addPasskey({...scene, nurse: await scene.server.signIn()});
    return {body: {credential: authenticator.get((await scene.server.post('/auth/passkey/options')).body)}};
  },
  'POST /passkeys/options': () => ({}),
  'POST /passkeys': async (scene) => ({body: (await newPasskey(scene)).body}),
  'GET /passkeys': async (scene) => {
    await repeat(2 * scene.size, () => addPasskey(scene));
    return {};
  },
  'DELETE /passkeys/:id': async (scene) => ({id: (await addPasskey(scene)).id}),
  'GET /.well-known/apple-app-site-association': () => ({}),
  'GET /.well-known/assetlinks.json': () => ({}),

  'GET /billing/entitlement': () => ({}),
  'POST /billing/purchases': ({apple, nurse}) => ({body: apple.sell({accountId: nurse.id}).receipt}),
  'POST /billing/notifications/apple': ({apple}) => apple.sell().notification(),
  'POST /billing/notifications/google': ({google}) => google.sell().notification(),

  'GET /sync': async (scene) => {
    await logCourses(scene);
    return {query: {cursor: 0}};
  },
  'PUT /sync': async (scene) => {
    await logCourses(scene);
    const {changes} = courses({batch: 0, count: 2 * scene.size, title: 'Wound care'});
    return {body: {changes: [...changes, ceChange('new')]}};
  },
};
