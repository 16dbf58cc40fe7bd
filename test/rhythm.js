import {screen, waitFor} from '@testing-library/react-native';
import {analyze} from '../common/rhythm/analyze.js';
import {openApp, settle, tap} from './app.js';
import {createPhone, openStores} from './phone.js';
import {createTestRhythmModel} from './standIns/rhythmModel.js';
import {blankPicture, stripPicture} from './stripPicture.js';

const LONGEST_READ_MS = 60_000;
let sinus = null;

/** The analyser's result for a drawn strip of sinus rhythm at 75, with `changes` made to it. */
export function testResult(changes) {
  sinus ??= analyze(stripPicture({rateBpm: 75}));
  return {...sinus, ...changes};
}

export function testRhythmRecord(changes) {
  return {
    id: 'reading',
    capturedAt: Date.UTC(2026, 5, 1),
    label: 'afib',
    confidence: 0.8,
    alternates: [{label: 'aflutter', confidence: 0.1}],
    rateBpm: 110,
    prMs: null,
    qrsMs: 90,
    qtMs: 330,
    qtcMs: 447,
    rateEntered: false,
    onDevice: true,
    ...changes,
  };
}

/** Opens the reader on a phone with these services, and returns the phone. */
export async function openReader(services) {
  const phone = await openApp({phone: createPhone(services)});
  await tap('Rhythm Reader');
  return phone;
}

export async function finishReading() {
  await waitFor(() => expect(screen.queryByText('Reading the strip')).not.toBeOnTheScreen(), {
    timeout: LONGEST_READ_MS,
  });
  await settle();
}

export async function chooseFromGallery(phone, image) {
  phone.photos.chosen = image;
  await tap('Choose from gallery');
  await finishReading();
}

/** Reads a picture from the gallery with the real analyser, and returns the phone. */
export async function readPicture(image) {
  const phone = await openReader();
  await chooseFromGallery(phone, image);
  return phone;
}

/** Shows a fixed result, and returns the phone. */
export async function showResult(changes) {
  const phone = await openReader({rhythmModel: createTestRhythmModel({result: testResult(changes)})});
  await chooseFromGallery(phone, blankPicture());
  return phone;
}

export async function savedReadings(phone) {
  return (await openStores(phone)).rhythmResults.all();
}
