import {screen} from '@testing-library/react-native';
import {EMAIL, openSignedIn, requestCode, signInWithCode} from '../../test/account.js';
import {findControl, launch, openApp, relaunch, setAppState, tap, type} from '../../test/app.js';
import {createPhone} from '../../test/phone.js';
import {refuse} from '../../test/server/testServer.js';

const SIGNED_IN = `Signed in as ${EMAIL}`;

async function openSignIn() {
  const phone = await openApp();
  await tap('Settings', 'Sign in');
  return {phone, server: phone.network.server};
}

async function openSignInFromOnboarding() {
  const phone = createPhone();
  await launch(phone);
  await tap('RN', 'Continue', 'I understand, and will verify results independently', 'Sign in');
  return phone;
}

test('signing in from onboarding leads to Home', async () => {
  await signInWithCode(await openSignInFromOnboarding());
  expect(await findControl('Edit Home')).toBeOnTheScreen();
});

test('Sign-in still offers "Use offline"', async () => {
  await openSignInFromOnboarding();
  await tap('Use offline');
  expect(await findControl('Edit Home')).toBeOnTheScreen();
});

test('she stays signed in after a relaunch', async () => {
  const {phone} = await openSignIn();
  await signInWithCode(phone);
  await relaunch(phone);
  await tap('Settings');
  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
});

test('her token is kept in the keychain, and nowhere else', async () => {
  const {phone, server} = await openSignIn();
  await signInWithCode(phone);
  const [token] = server.sessions.keys();
  expect([...phone.secrets.values.values()]).toContain(token);
  expect([...phone.storage.texts.values()].join()).not.toContain(token);
});

test('capitals and spaces in her address, and a space in a pasted code, don’t matter', async () => {
  const {server} = await openSignIn();
  await requestCode(' Nurse@Example.com ');
  await type('Code', server.mailedCodes.get(EMAIL).replace(/.../, '$& '));
  expect(screen.getByText(SIGNED_IN)).toBeOnTheScreen();
});

test('a mistyped address is pointed out', async () => {
  await openSignIn();
  await requestCode('nurse.example.com');
  expect(screen.getByText(/Check the address/)).toBeOnTheScreen();
});

test('a wrong code is pointed out', async () => {
  await openSignIn();
  await requestCode();
  await type('Code', '000000');
  expect(screen.getByText(/That isn't the code/)).toBeOnTheScreen();
});

test('a code that has run out says to send a new one', async () => {
  const {server} = await openSignIn();
  await requestCode();
  server.mailedCodes.clear();
  await type('Code', '123456');
  expect(screen.getByText(/no longer works/)).toBeOnTheScreen();
});

test('a new code can be sent after 30 seconds', async () => {
  const {phone, server} = await openSignIn();
  await requestCode();
  expect(await findControl('Send a new code in 30 s')).toBeDisabled();
  phone.clock.advance(30_000);
  await setAppState('active');
  await tap('Send a new code');
  expect(server.requestsTo('POST /auth/code/request')).toHaveLength(2);
});

test('going back to change her address keeps what she typed', async () => {
  await openSignIn();
  await requestCode();
  await tap('Change email');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('behind a Wi-Fi login page, it says "Offline — try later"', async () => {
  const {phone} = await openSignIn();
  phone.network.setConnection('portal');
  await requestCode();
  expect(screen.getByText('Offline — try later')).toBeOnTheScreen();
});

test('trouble just after her code is taken doesn’t cost her the code', async () => {
  const {phone, server} = await openSignIn();
  const recover = server.route('GET /account', () => refuse(503));
  await signInWithCode(phone);
  recover();
  await tap('Sign in');
  expect(screen.getByText(SIGNED_IN)).toBeOnTheScreen();
});

test('a keychain that won’t store the token is reported', async () => {
  const {phone} = await openSignIn();
  jest.spyOn(phone.secrets, 'set').mockRejectedValue(new Error('Locked'));
  await signInWithCode(phone);
  expect(screen.getByText(/couldn't save your sign-in/)).toBeOnTheScreen();
});

test('a second account on the phone is asked for its own role', async () => {
  const phone = await openSignedIn();
  await tap('Settings', 'Sign out', 'Sign out', 'Sign in');
  await signInWithCode(phone, 'colleague@example.com');
  expect(await findControl('RN')).not.toBeChecked();
});
