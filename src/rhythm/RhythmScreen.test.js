import {screen} from '@testing-library/react-native';
import {fitsKind} from '../../common/sync/kinds.js';
import {findControl, settle, tap, type} from '../../test/app.js';
import {
  chooseFromGallery,
  finishReading,
  openReader,
  readPicture,
  savedReadings,
  showResult,
  testResult,
} from '../../test/rhythm.js';
import {blankPicture, leadsPicture, monitorPicture, stripPicture} from '../../test/stripPicture.js';

function openWithAnalyser(analyze) {
  return openReader({rhythmModel: {canRun: () => true, analyze}});
}

async function enterHeartRate(text) {
  await type('Heart rate on the monitor', text);
  await tap('Read rhythm');
}

test('a reading is saved as just the numbers that sync allows', async () => {
  const [saved] = await savedReadings(await readPicture(stripPicture({rateBpm: 75})));
  expect(saved).toMatchObject({label: 'sinus', rateBpm: 75, rateEntered: false, onDevice: true});
  expect(fitsKind('rhythmResults', saved)).toBe(true);
});

test('a result that comes after Cancel is neither shown nor saved', async () => {
  let finish;
  const phone = await openWithAnalyser(() => new Promise((resolve) => (finish = resolve)));
  phone.photos.chosen = blankPicture();
  await tap('Choose from gallery', 'Cancel');
  finish(testResult());
  await settle();
  expect(await findControl('Choose from gallery')).toBeOnTheScreen();
  expect(await savedReadings(phone)).toEqual([]);
});

test('a reading that fails can be tried again on the same photo', async () => {
  const analyze = jest.fn().mockRejectedValueOnce(new RangeError('Out of memory')).mockResolvedValue(testResult());
  await chooseFromGallery(await openWithAnalyser(analyze), blankPicture());
  await tap('Try again');
  expect(screen.getByRole('heading', {name: 'Normal sinus rhythm'})).toBeOnTheScreen();
});

test('Back from cropping returns to the result', async () => {
  await showResult();
  await tap('Crop', 'Go back');
  expect(screen.getByRole('heading', {name: 'Normal sinus rhythm'})).toBeOnTheScreen();
});

test('Back from a result returns to the camera', async () => {
  await showResult();
  await tap('Go back');
  expect(await findControl('Choose from gallery')).toBeOnTheScreen();
});

test('a page of several leads is read once she crops it to one', async () => {
  await readPicture(leadsPicture({leads: 3, rateBpm: 75}));
  expect(screen.getByText('Crop to one lead')).toBeOnTheScreen();
  await tap('Crop', 'Bottom', ...Array(13).fill('Move in'), 'Read this part');
  await finishReading();
  expect(screen.getByLabelText('Rate: 75 bpm')).toBeOnTheScreen();
});

test('a strip that is too short at 50 mm/s leaves history until she switches back', async () => {
  const phone = await readPicture(stripPicture({seconds: 4}));
  await tap('50 mm/s');
  expect(screen.getByText('The strip is too short to read')).toBeOnTheScreen();
  expect(await savedReadings(phone)).toEqual([]);
  await tap('25 mm/s');
  expect(await savedReadings(phone)).toHaveLength(1);
});

test('a monitor’s rate is asked for, and shown as entered', async () => {
  const phone = await readPicture(monitorPicture({rateBpm: 75}));
  await enterHeartRate('76');
  expect(screen.getByLabelText('Rate, as entered: 76 bpm')).toBeOnTheScreen();
  expect(await savedReadings(phone)).toMatchObject([{rateBpm: 76, rateEntered: true}]);
});

test('a mistyped monitor rate can be changed', async () => {
  const phone = await readPicture(monitorPicture({rateBpm: 75}));
  await enterHeartRate('57');
  await tap('Change rate');
  await enterHeartRate('75');
  expect(await savedReadings(phone)).toMatchObject([{rateBpm: 75}]);
});

test('a mistyped rate that makes the trace too short can be changed too', async () => {
  await readPicture(monitorPicture({rateBpm: 75}));
  await enterHeartRate('275');
  await tap('Change rate');
  await enterHeartRate('75');
  expect(screen.getByLabelText('Rate, as entered: 75 bpm')).toBeOnTheScreen();
});

test.each(['750', '7.5'])('a monitor rate of %s is refused', async (text) => {
  await readPicture(monitorPicture({rateBpm: 75}));
  await enterHeartRate(text);
  expect(screen.getByText('Enter a whole number from 15 to 300.')).toBeOnTheScreen();
});
