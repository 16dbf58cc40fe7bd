import {signInPhone} from '../../test/account.js';
import {createPhone, openStores} from '../../test/phone.js';
import {refuse} from '../../test/server/testServer.js';
import {createApi} from './api.js';
import {createSession} from './session.js';

async function connect() {
  const phone = await signInPhone(createPhone());
  const {network, secrets} = phone;
  const session = createSession({secrets, thisPhone: (await openStores(phone)).thisPhone});
  network.server.route('GET /greeting', ({user}) => ({to: user.email}));
  return {api: createApi({network, session}), session, secrets, network, server: network.server};
}

afterEach(() => jest.useRealTimers());

test('a call carries her token', async () => {
  const {api} = await connect();
  expect(await api.get('/greeting')).toEqual({status: 200, data: {to: 'nurse@example.com'}});
});

test('a call can go without her token', async () => {
  const {api, server} = await connect();
  await api.post('/events', {}, {token: null});
  expect(server.requests[0].token).toBeUndefined();
});

test('a refusal keeps the server’s code', async () => {
  const {api, server} = await connect();
  server.route('PUT /handle', () => refuse(409, 'handleTaken'));
  expect(await api.put('/handle', {})).toEqual({status: 409, error: 'api.failed', code: 'handleTaken'});
});

test.each(['offline', 'portal', 'portal401'])('the %s connection counts as offline', async (connection) => {
  const {api, network} = await connect();
  network.setConnection(connection);
  expect(await api.get('/greeting')).toEqual({error: 'api.offline'});
});

test('a call gives up after 10 seconds', async () => {
  const {api, network} = await connect();
  const onResult = jest.fn();
  jest.useFakeTimers();
  network.setConnection('stalled');
  api.get('/greeting').then(onResult);
  await jest.advanceTimersByTimeAsync(9999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith({error: 'api.offline'});
});

test('our own 401 ends the session', async () => {
  const {api, server, session} = await connect();
  server.sessions.clear();
  await api.get('/greeting');
  expect(await session.getToken()).toBeNull();
});

test('a late 401 for an earlier token leaves a new session alone', async () => {
  const {api, server, session} = await connect();
  const next = server.startSession('nurse@example.com');
  server.route('GET /greeting', () => session.start(next).then(() => refuse(401)));
  await api.get('/greeting');
  expect(await session.getToken()).toBe(next.token);
});

test('a keychain that fails once does not sign her out', async () => {
  const {api, secrets} = await connect();
  jest.spyOn(secrets, 'get').mockRejectedValueOnce(new Error('locked'));
  expect(await api.get('/greeting')).toEqual({error: 'api.failed'});
  expect((await api.get('/greeting')).status).toBe(200);
});

test('a token that outlived an uninstall is not used', async () => {
  const {secrets} = await connect();
  const {thisPhone} = await openStores(createPhone({secrets}));
  expect(await createSession({secrets, thisPhone}).getToken()).toBeNull();
});
