import {stringify} from 'node:querystring';
import {answerWithSample, startAiStandIn} from '../../dev/server/devAi.js';
import {createApp} from '../../server/app.js';
import {startServerWithStores} from '../stores/serverWithStores.js';
import {joinAsSeller} from './community.js';
import {ACCOUNT_CALLS} from './sampleCalls/account.js';
import {COMMUNITY_CALLS} from './sampleCalls/community.js';
import {PRIVATE_TEXT} from './sampleCalls/parts.js';
import {TOOL_CALLS} from './sampleCalls/tools.js';
import {startServer} from './server.js';

/**
 * For each route, a function that readies a call that would succeed for `nurse`. `size` is 1 for usual input.
 * It gives any of {id, query, body, form, file, headers}, and the `privateIds` that only she may see in the reply.
 */
export const SAMPLE_CALLS = {...ACCOUNT_CALLS, ...COMMUNITY_CALLS, ...TOOL_CALLS};

const PASSKEY_SETTINGS = {
  PASSKEY_ORIGIN: 'https://penlight.example',
  APPLE_TEAM_ID: 'TESTTEAM',
  ANDROID_CERT_FINGERPRINTS: Array(32).fill('FF').join(':'),
};

function routesOf({stack = []}) {
  return stack.flatMap(({route, handle}) =>
    route ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`) : routesOf(handle),
  );
}

/** The real server with every feature set up, and its `routes` as Express itself has them. */
export async function startWholeServer() {
  const ai = await startAiStandIn(answerWithSample);
  const {server: withStores, apple, google} = await startServerWithStores();
  const server = await startServer({
    databaseUrl: withStores.databaseUrl,
    settings: {...PASSKEY_SETTINGS, AI_URL: ai.url},
    clock: withStores.clock,
    stores: withStores.services.stores,
    readRhythm: async () => ({result: {label: PRIVATE_TEXT}}),
  });

  /** A new subscriber, and her call to the route. */
  async function prepare(route, size = 1) {
    const nurse = await joinAsSeller(server);
    return {nurse, call: {route, ...(await SAMPLE_CALLS[route]({server, apple, google, nurse, size}))}};
  }

  async function stop() {
    await server.stop();
    await withStores.stop();
    await ai.stop();
  }

  const routes = routesOf(createApp({...server.services, background: {every() {}}}).router);
  return {...server, routes, prepare, stop};
}

export function send(client, {route, id, query, body, form, file, headers}) {
  const [method, pattern] = route.split(' ');
  const path = `${pattern.replace(/:\w+/, encodeURIComponent(id))}?${stringify(query)}`;
  const content = file ?? (form ? stringify(form) : JSON.stringify(body));
  return client.call(method, path, content, headers);
}
