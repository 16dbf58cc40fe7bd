import {screen} from '@testing-library/react-native';
import {openReader, readPicture, savedReadings} from '../rhythm.js';
import {createTestCamera} from '../standIns/camera.js';
import {blankPicture} from '../stripPicture.js';

test('acceptance 10: with the camera denied, the Rhythm Reader offers Settings and the gallery', async () => {
  await openReader({camera: createTestCamera({status: 'denied'})});
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Open Settings'})).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Choose from gallery'})).toBeEnabled();
});

test('acceptance 12: a blank page gives "Could not find a strip" and no saved result', async () => {
  const phone = await readPicture(blankPicture());
  expect(screen.getByText('Could not find a strip; retake in good light')).toBeOnTheScreen();
  expect(await savedReadings(phone)).toEqual([]);
});
