import {screen} from '@testing-library/react-native';
import manifest from '../../package.json' with {type: 'json'};
import {findControl, openApp, relaunch, tap} from '../../test/app.js';

test.each(['kg', 'Conventional'])('%s is a default unit', async (unit) => {
  await openApp();
  await tap('Settings');
  expect(await findControl(unit)).toBeChecked();
});

test.each(['lb', 'SI'])('choosing %s survives a relaunch', async (unit) => {
  const phone = await openApp();
  await tap('Settings', unit);
  await relaunch(phone);
  await tap('Settings');
  expect(await findControl(unit)).toBeChecked();
});

test('a new role brings its default tiles', async () => {
  await openApp({role: 'cna'});
  await tap('Settings', 'Role', 'RN', 'Go back', 'Go back');
  expect(await findControl('Calculators')).toBeOnTheScreen();
});

test('a new role leaves an edited Home alone', async () => {
  await openApp({role: 'rn'});
  await tap('Edit Home', 'Move Calculators up', 'Done');
  await tap('Settings', 'Role', 'CNA', 'Go back', 'Go back');
  expect(await findControl('Calculators')).toBeOnTheScreen();
});

test('About gives the version', async () => {
  await openApp();
  await tap('Settings', 'About');
  expect(screen.getByText(`Version ${manifest.version}`)).toBeOnTheScreen();
});

test('About says who wrote the clinical content', async () => {
  await openApp();
  await tap('Settings', 'About');
  expect(screen.getByText(/written by an AI model, and no clinician has reviewed it/)).toBeOnTheScreen();
});
