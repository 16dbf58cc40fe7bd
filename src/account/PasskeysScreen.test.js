import {screen} from '@testing-library/react-native';
import {EMAIL, openSignedIn} from '../../test/account.js';
import {openApp, tap} from '../../test/app.js';

async function addPasskey() {
  await openSignedIn();
  await tap('Settings', 'Passkeys', 'Add a passkey');
}

const signOutAndUsePasskey = () => tap('Go back', 'Sign out', 'Sign out', 'Sign in', 'Use a passkey');

test('a new passkey is listed under the phone’s name', async () => {
  await addPasskey();
  expect(screen.getByText('Test phone')).toBeOnTheScreen();
});

test('a passkey signs her in', async () => {
  await addPasskey();
  await signOutAndUsePasskey();
  expect(screen.getByText(`Signed in as ${EMAIL}`)).toBeOnTheScreen();
});

test('a removed passkey says to use a code', async () => {
  await addPasskey();
  await tap('Remove Test phone', 'Remove');
  await signOutAndUsePasskey();
  expect(screen.getByText(/has been removed from its account/)).toBeOnTheScreen();
});

test('a second passkey on one phone is explained', async () => {
  await addPasskey();
  await tap('Add a passkey');
  expect(screen.getByText(/already has a passkey/)).toBeOnTheScreen();
});

test('a phone with no passkey says how to get one', async () => {
  await openApp();
  await tap('Settings', 'Sign in', 'Use a passkey');
  expect(screen.getByText(/then add one in Settings/)).toBeOnTheScreen();
});

test('cancelling the phone’s prompt is not an error', async () => {
  const phone = await openApp();
  jest.spyOn(phone.passkeys, 'get').mockResolvedValue({outcome: 'cancelled'});
  await tap('Settings', 'Sign in', 'Use a passkey');
  expect(screen.queryByText(/passkey didn't work/)).toBeNull();
});
