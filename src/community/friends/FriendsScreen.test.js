import {act, screen} from '@testing-library/react-native';
import {openSignedIn} from '../../../test/account.js';
import {chooseFromMenu, openApp, tap, type} from '../../../test/app.js';
import {createTestServer, refuse} from '../../../test/server/testServer.js';

const COLLEAGUE = {id: 'c1', handle: 'night_owl', role: 'cna'};

async function openFriends(changes) {
  const lists = {me: {handle: 'test_nurse', role: 'rn'}, friends: [], incoming: [], outgoing: [], ...changes};
  const server = createTestServer();
  server.route('GET /friends', () => lists);
  server.route('GET /people', () => ({people: [COLLEAGUE]}));
  server.route('PUT /handle', ({body}) => (lists.me = body));
  const phone = await openSignedIn({server, paid: false});
  await tap('Friend Finder');
  return {server, lists, phone};
}

async function pickHandle(handle) {
  await tap('Pick a handle');
  await type('Handle', handle);
  await tap('Save');
}

test('signed out, it says why it cannot work', async () => {
  await openApp();
  await tap('Friend Finder');
  expect(screen.getByText('Sign in to use this')).toBeOnTheScreen();
});

test('she picks a handle, which goes with her role', async () => {
  const {lists} = await openFriends({me: {handle: null}});
  await pickHandle(' @Lark ');
  expect(await screen.findByText('@Lark')).toBeOnTheScreen();
  expect(lists.me).toEqual({handle: 'Lark', role: 'rn'});
});

test('a role that she has changed replaces the one that others see', async () => {
  const {lists} = await openFriends({me: {handle: 'test_nurse', role: 'studentRn'}});
  expect(lists.me).toEqual({handle: 'test_nurse', role: 'rn'});
});

test('a taken handle says so, and stays in the field', async () => {
  const {server} = await openFriends({me: {handle: null}});
  server.route('PUT /handle', () => refuse(409, 'handleTaken'));
  await pickHandle('Lark');
  expect(screen.getByText('That handle is taken. Try another.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('Lark');
});

test('that a handle is taken goes once she types another', async () => {
  const {server} = await openFriends({me: {handle: null}});
  server.route('PUT /handle', () => refuse(409, 'handleTaken'));
  await pickHandle('Lark');
  await type('Handle', 'Lark2');
  expect(screen.queryByText('That handle is taken. Try another.')).toBeNull();
});

test('once she has asked a search result, it offers Withdraw', async () => {
  const {server, lists} = await openFriends();
  server.route('POST /friends/requests', ({body}) => {
    lists.outgoing = [{...COLLEAGUE, id: body.userId}];
    return {state: 'pending'};
  });
  await type('Search by handle', 'night');
  await tap('Add @night_owl');
  expect(screen.getByRole('button', {name: 'Withdraw @night_owl'})).toBeOnTheScreen();
});

test('a request appears on a live event', async () => {
  const {server, lists} = await openFriends();
  lists.incoming = [COLLEAGUE];
  act(() => server.live.emit('friendsChanged'));
  expect(await screen.findByText('Requests for you (1)')).toBeOnTheScreen();
});

test('with no live event, a request appears when the screen regains focus', async () => {
  const {lists} = await openFriends();
  await chooseFromMenu('More options', 'Community rules');
  lists.incoming = [COLLEAGUE];
  await tap('Go back');
  expect(await screen.findByText('Requests for you (1)')).toBeOnTheScreen();
});

test('leaving closes the socket', async () => {
  const {server} = await openFriends();
  expect(server.live.listenerCount('friendsChanged')).toBe(1);
  await tap('Go back');
  expect(server.live.listenerCount('friendsChanged')).toBe(0);
});

test.each([
  ['Accept', 'incoming', 'POST /friends/requests/c1/accept', 'You and @night_owl are now friends'],
  ['Decline', 'incoming', 'POST /friends/requests/c1/decline', 'Request declined'],
  ['Withdraw', 'outgoing', 'DELETE /friends/requests/c1', 'Request withdrawn'],
])('%s answers a request', async (label, list, route, message) => {
  const {server} = await openFriends({[list]: [COLLEAGUE]});
  server.route(route, () => undefined);
  await tap(`${label} @night_owl`);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each([
  ['Remove friend', 'Remove', 'DELETE /friends/c1', 'Removed @night_owl'],
  ['Block', 'Block', 'PUT /blocks/c1', 'Blocked @night_owl'],
])('%s asks first', async (action, agree, route, message) => {
  const {server} = await openFriends({friends: [COLLEAGUE]});
  server.route(route, () => undefined);
  await chooseFromMenu('Actions for @night_owl', action);
  expect(server.requestsTo(route)).toEqual([]);
  await tap(agree);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('going offline keeps the list, and says why nothing changed', async () => {
  const {phone} = await openFriends({incoming: [COLLEAGUE]});
  phone.network.setConnection('offline');
  await tap('Accept @night_owl');
  expect(screen.getAllByText('Offline — try later')[0]).toBeOnTheScreen();
  expect(screen.getByText('Requests for you (1)')).toBeOnTheScreen();
});

test('she can unblock someone', async () => {
  const {server} = await openFriends();
  const people = [COLLEAGUE];
  server.route('GET /blocks', () => ({people}));
  server.route('DELETE /blocks/c1', () => people.pop());
  await chooseFromMenu('More options', 'Blocked people');
  await tap('Unblock @night_owl');
  expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
});
