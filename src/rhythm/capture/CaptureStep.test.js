import {screen} from '@testing-library/react-native';
import {findControl, setAppState, tap} from '../../../test/app.js';
import {finishReading, openReader} from '../../../test/rhythm.js';
import {createTestCamera} from '../../../test/standIns/camera.js';
import {stripPicture} from '../../../test/stripPicture.js';

test('the phone asks for the camera only once she has been told why', async () => {
  const {camera} = await openReader();
  expect(screen.getByText(/It needs the camera/)).toBeOnTheScreen();
  expect(camera.status).toBe('unasked');
});

test('a strip in front of the camera is read', async () => {
  await openReader({camera: createTestCamera({inView: stripPicture({rateBpm: 50})})});
  await tap('Use the camera', 'Take photo');
  await finishReading();
  expect(screen.getByRole('heading', {name: 'Sinus bradycardia'})).toBeOnTheScreen();
});

test('refusing the camera leads to Settings', async () => {
  const {camera} = await openReader({camera: createTestCamera({answer: 'denied'})});
  await tap('Use the camera', 'Open Settings');
  expect(camera.openSettings).toHaveBeenCalled();
});

test('the camera opens when she comes back from allowing it', async () => {
  const {camera} = await openReader({camera: createTestCamera({status: 'denied'})});
  camera.status = 'allowed';
  await setAppState('active');
  expect(await findControl('Take photo')).toBeEnabled();
});

test('a camera that fails to start leaves the gallery', async () => {
  await openReader({camera: createTestCamera({status: 'allowed', isBroken: true})});
  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
  expect(await findControl('Choose from gallery')).toBeEnabled();
});

test('closing the gallery is not an error', async () => {
  await openReader();
  await tap('Choose from gallery');
  expect(screen.queryByText(/Choose another/)).toBeNull();
  expect(await findControl('Choose from gallery')).toBeEnabled();
});

test('a file that is not a picture is refused', async () => {
  await openReader({photos: {pick: () => Promise.reject(new Error('Failed to load'))}});
  await tap('Choose from gallery');
  expect(screen.getByText(/not a picture. Choose another/)).toBeOnTheScreen();
});
