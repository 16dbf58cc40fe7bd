import {screen} from '@testing-library/react-native';
import {EMAIL, openSignedIn, signInWithCode} from '../../test/account.js';
import {findControl, setAppState, tap} from '../../test/app.js';
import {testSlot} from '../../test/patients.js';
import {createPhone} from '../../test/phone.js';
import {testCeEntry} from '../../test/syncedPhone.js';

const BLS = {id: 'bls', kind: 'BLS', name: '', expiresOn: '2027-09-30'};

const WAYS_OUT = {
  'signing out': () => tap('Sign out', 'Sign out'),
  'deleting her account': () => tap('Delete account', 'Delete account'),
  'a 401': ({network}) => {
    network.server.sessions.clear();
    return tap('Sync now', 'Use offline');
  },
};

test.each(Object.keys(WAYS_OUT))('%s leaves her patients alone', async (way) => {
  const phone = await openSignedIn({slots: [testSlot()]});
  await tap('Settings');
  await WAYS_OUT[way](phone);
  await tap('Go back', 'Brain Sheets');
  expect(screen.getByText('Patient A')).toBeOnTheScreen();
});

test.each(Object.keys(WAYS_OUT))('%s leaves her alarms set', async (way) => {
  const phone = await openSignedIn({certifications: [BLS]});
  await tap('Settings');
  await WAYS_OUT[way](phone);
  expect(phone.notifications.pending()).toHaveLength(3);
});

test('signing out with unsent edits warns of their count', async () => {
  const phone = createPhone();
  phone.network.setConnection('offline');
  await openSignedIn({phone, profile: [], ceEntries: [testCeEntry('one'), testCeEntry('two')]});
  await tap('Settings', 'Sign out');
  expect(screen.getByText(/^2 changes haven't synced/)).toBeOnTheScreen();
});

test('signing out ends the token on the server', async () => {
  const phone = await openSignedIn();
  await tap('Settings', 'Sign out', 'Sign out');
  expect(phone.network.server.sessions.size).toBe(0);
});

test('she can sign out with no signal', async () => {
  const phone = await openSignedIn();
  phone.network.setConnection('offline');
  await tap('Settings', 'Sign out', 'Sign out');
  expect(await findControl('Sign in')).toBeOnTheScreen();
});

test('deleting her account warns first that the store keeps billing', async () => {
  const phone = await openSignedIn();
  await tap('Settings', 'Delete account');
  expect(screen.getByText(/keeps billing until you cancel/)).toBeOnTheScreen();
  expect(phone.network.server.users.size).toBe(1);
});

test('deleting her account signs her out', async () => {
  const phone = await openSignedIn();
  await tap('Settings', 'Delete account', 'Delete account');
  expect(phone.network.server.users.size).toBe(0);
  expect(await findControl('Sign in')).toBeOnTheScreen();
});

test('a Wi-Fi login page’s 200 doesn’t pass for a deletion', async () => {
  const phone = await openSignedIn();
  phone.network.setConnection('portal');
  await tap('Settings', 'Delete account', 'Delete account');
  expect(screen.getByText('Not deleted. Offline — try later')).toBeOnTheScreen();
});

test('a 401 in the background leaves her on Home, with a banner that leads to Sign-in', async () => {
  const phone = await openSignedIn();
  phone.network.server.sessions.clear();
  await setAppState('active');
  await screen.findByText("You've been signed out");
  expect(await findControl('Edit Home')).toBeOnTheScreen();
  await tap('Sign in again');
  await signInWithCode(phone);
  expect(screen.getByText(`Signed in as ${EMAIL}`)).toBeOnTheScreen();
});
