import {screen} from '@testing-library/react-native';
import {findControl, launch, relaunch, tap} from '../../test/app.js';
import {createPhone} from '../../test/phone.js';

const ACKNOWLEDGE = 'I understand, and will verify results independently';

test('a new install offers the 12 roles', async () => {
  await launch(createPhone());
  expect(screen.getAllByRole('radio')).toHaveLength(12);
});

test('she must choose a role to go on', async () => {
  await launch(createPhone());
  expect(await findControl('Continue')).toBeDisabled();
});

test('she must acknowledge the notice to go on', async () => {
  await launch(createPhone());
  await tap('RN', 'Continue');
  expect(await findControl('Use offline')).toBeDisabled();
});

test('"Use offline" opens Home for her role', async () => {
  await launch(createPhone());
  await tap('CNA', 'Continue', ACKNOWLEDGE, 'Use offline');
  expect(screen.getByText('Certified nursing assistant')).toBeOnTheScreen();
});

test('onboarding happens once', async () => {
  const phone = createPhone();
  await launch(phone);
  await tap('RN', 'Continue', ACKNOWLEDGE, 'Use offline');
  await relaunch(phone);
  expect(await findControl('Brain Sheets')).toBeOnTheScreen();
});

test('killing the app does not skip the notice', async () => {
  const phone = createPhone();
  await launch(phone);
  await tap('RN', 'Continue');
  await relaunch(phone);
  expect(screen.getByText("What's your role?")).toBeOnTheScreen();
});

test('after a failed save she can finish without starting over', async () => {
  const phone = createPhone();
  await launch(phone);
  jest.spyOn(phone.storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));
  await tap('RN', 'Continue', ACKNOWLEDGE, 'Use offline', 'OK', 'Use offline');
  expect(screen.getByText('Registered nurse')).toBeOnTheScreen();
});
