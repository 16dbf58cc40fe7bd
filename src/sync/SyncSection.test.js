import {screen} from '@testing-library/react-native';
import {openSignedIn} from '../../test/account.js';
import {findControl, tap} from '../../test/app.js';
import {createTestServer, refuse} from '../../test/server/testServer.js';

async function openSettingsOnUnpaidServer() {
  const server = createTestServer();
  server.route('PUT /sync', () => refuse(403));
  await openSignedIn({server});
  await tap('Settings');
}

test('Settings shows when sync last succeeded', async () => {
  await openSignedIn();
  await tap('Settings');
  expect(await screen.findByText('Last synced: Today 10:00')).toBeOnTheScreen();
});

test('offline, Settings counts what is waiting', async () => {
  const phone = await openSignedIn();
  await tap('Settings', 'Sync now');
  phone.network.setConnection('offline');
  await tap('lb', 'Sync now');
  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  expect(screen.getByText('Offline — try later')).toBeOnTheScreen();
});

test('a 403 in the background only pauses sync, and Settings says why', async () => {
  await openSettingsOnUnpaidServer();
  expect(await screen.findByText(/paused, because it needs a subscription/)).toBeOnTheScreen();
});

test('a 403 on "Sync now" opens the Paywall', async () => {
  await openSettingsOnUnpaidServer();
  await tap('Sync now');
  expect(screen.getByRole('heading', {name: 'Penlight Pro'})).toBeOnTheScreen();
});

test('a 401 on "Sync now" opens Sign-in', async () => {
  const phone = await openSignedIn();
  await tap('Settings');
  await screen.findByText(/Last synced/);
  phone.network.server.sessions.clear();
  await tap('Sync now');
  expect(await findControl('Send code')).toBeOnTheScreen();
});
