import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {io} from 'socket.io-client';
import {runOnce} from '../../dev/server/databases.js';
import {ask, join, joinAsSeller, listsOf, post, titlesFor} from '../../test/server/community.js';
import {startServer} from '../../test/server/server.js';

const GIVE_UP_MS = 30_000;

const first = await startServer();
const second = await startServer({databaseUrl: first.databaseUrl});
after(async () => {
  await second.stop();
  await first.stop();
});

function next(socket, event) {
  return once(socket, event, {signal: AbortSignal.timeout(GIVE_UP_MS)});
}

function openSocket(context, copy, token) {
  const socket = io(copy.url, {transports: ['websocket'], auth: {token}, forceNew: true, reconnectionDelay: 10});
  context.after(() => socket.disconnect());
  return socket;
}

async function connect(context, copy, {token}) {
  const socket = openSocket(context, copy, token);
  await next(socket, 'connect');
  return socket;
}

/** Ends every connection to this test's own database, as a restart of PostgreSQL would. */
function dropConnections(databaseUrl) {
  return runOnce(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'`,
  );
}

async function assertRequestCrossesCopies(receiver, socket) {
  const sender = await join(first);
  const [event] = await Promise.all([next(socket, 'friendsChanged'), ask(sender, receiver)]);
  assert.deepEqual(event, []);
  assert.deepEqual(await listsOf(receiver), {incoming: [sender.id]});
}

async function assertListingCrossesCopies() {
  const [seller, buyer] = [await joinAsSeller(first), await join(second)];
  const {path} = await post(seller, {title: 'Pocket Doppler'});
  assert.deepEqual(await titlesFor(buyer, {q: 'doppler'}), ['Pocket Doppler']);
  await seller.post(`${path}/sold`);
  assert.deepEqual(await titlesFor(buyer, {q: 'doppler'}), []);
}

test('a request sent through one copy reaches a socket on the other', async (context) => {
  const receiver = await join(second);
  await assertRequestCrossesCopies(receiver, await connect(context, second, receiver));
});

test('a listing posted through one copy is found through the other until it is sold', assertListingCrossesCopies);

test('requests and listings still cross after the database connections restart', async (context) => {
  const receiver = await join(second);
  const sockets = [await connect(context, first, receiver), await connect(context, second, receiver)];
  await Promise.all([...sockets.map((socket) => next(socket, 'connect')), dropConnections(first.databaseUrl)]);
  await assertRequestCrossesCopies(receiver, sockets[1]);
  await assertListingCrossesCopies();
});

test("a nurse hears nothing of others' requests", async (context) => {
  const bystander = await first.signIn();
  const socket = await connect(context, second, bystander);
  const heard = [];
  socket.onAny((event) => heard.push(event));
  await ask(await join(first), await join(first));
  await Promise.all([next(socket, 'disconnect'), bystander.post('/auth/sign-out')]);
  assert.deepEqual(heard, []);
});

test('signing out closes that socket, and not the one on her other phone', async (context) => {
  const phone = await first.signIn();
  const socket = await connect(context, second, phone);
  const otherSocket = await connect(context, second, await first.signIn(phone.email));
  const [[reason]] = await Promise.all([next(socket, 'disconnect'), phone.post('/auth/sign-out')]);
  assert.deepEqual([reason, otherSocket.connected], ['io server disconnect', true]);
});

test('deleting the account closes her socket on every copy', async (context) => {
  const nurse = await first.signIn();
  const sockets = [
    await connect(context, first, nurse),
    await connect(context, second, await first.signIn(nurse.email)),
  ];
  await Promise.all([...sockets.map((socket) => next(socket, 'disconnect')), nurse.delete('/account')]);
  assert.deepEqual(
    sockets.map((socket) => socket.active),
    [false, false],
  );
});

for (const token of [undefined, 'unknown', 7]) {
  test(`a socket with the token ${token} is refused`, async (context) => {
    const [error] = await next(openSocket(context, first, token), 'connect_error');
    assert.equal(error.message, 'notSignedIn');
  });
}

test('a copy that cannot reach its database leaves a phone free to try again', async (context) => {
  const copy = await startServer({databaseUrl: `${first.databaseUrl}_missing`});
  const socket = openSocket(context, copy, 'any');
  context.after(copy.stop);
  await next(socket.io, 'reconnect_attempt');
  assert.equal(socket.active, true);
});
