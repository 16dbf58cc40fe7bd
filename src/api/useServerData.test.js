import {act, screen} from '@testing-library/react-native';
import {openSignedIn} from '../../test/account.js';
import {findControl, settle, tap} from '../../test/app.js';
import {refuse} from '../../test/server/testServer.js';

// Passkeys stands for any screen that loads from the server.

async function openOffline() {
  const phone = await openSignedIn();
  phone.network.setConnection('offline');
  await tap('Settings', 'Passkeys');
  return phone;
}

async function openAnswering(handler) {
  const phone = await openSignedIn();
  phone.network.server.route('GET /passkeys', handler);
  await tap('Settings', 'Passkeys');
}

test('with no connection, a screen says "Offline — try later"', async () => {
  await openOffline();
  expect(screen.getByText('Offline — try later')).toBeOnTheScreen();
});

test('it loads by itself when the connection returns', async () => {
  const phone = await openOffline();
  act(() => phone.network.setConnection('online'));
  expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
});

test('closing the Paywall after a 403 doesn’t open it again', async () => {
  await openAnswering(() => refuse(403));
  await tap('Go back');
  expect(screen.getByText('This needs a subscription')).toBeOnTheScreen();
});

test('a 401 that arrives after she has left the screen doesn’t move her', async () => {
  let answer;
  await openAnswering(() => new Promise((resolve) => (answer = resolve)));
  await tap('Go back', 'Go back');
  answer(refuse(401));
  await settle();
  expect(await findControl('Edit Home')).toBeOnTheScreen();
});
