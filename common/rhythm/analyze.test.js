import {blankPicture, emptyGridPicture, leadsPicture, monitorPicture, stripPicture} from '../../test/stripPicture.js';
import {analyze, analyzeInSteps, readStrip} from './analyze.js';

const SINUS_AT_75 = {found: true, label: 'sinus', rateBpm: 75};
const NO_STRIP = {found: false, reason: 'noStrip'};

const plain = stripPicture();

/** The picture with `change(value, x)` applied to every colour. */
function retouched(image, change) {
  const pixels = new Uint8ClampedArray(image.pixels).map((value, index) =>
    index % 4 === 3 ? value : change(value, Math.floor(index / 4) % image.width),
  );
  return {...image, pixels};
}

describe('a paper strip', () => {
  test('gives its rhythm and rate', () => {
    expect(analyze(plain)).toMatchObject({...SINUS_AT_75, paperSpeed: 25});
  });

  test.each([
    ['tilted by 15°', {tiltDegrees: 15}],
    ['turned to the left', {tiltDegrees: -90}],
    ['turned to the right', {tiltDegrees: 90}],
    ['upside down', {tiltDegrees: 180}],
    ['from far away', {pxPerMm: 3}],
    ['so close that small boxes look like big ones', {pxPerMm: 20, seconds: 3}],
    ['photocopied in black', {gridColour: [40, 40, 40]}],
    ['printed with big boxes only', {hasSmallBoxes: false}],
  ])('reads the same %s', (_, options) => {
    expect(analyze(stripPicture(options))).toMatchObject(SINUS_AT_75);
  });

  test('reads the same under a shadow', () => {
    const shaded = retouched(plain, (value, x) => value * (0.7 + 0.3 * Math.tanh((x - 400) / 15)));
    expect(analyze(shaded)).toMatchObject(SINUS_AT_75);
  });

  test('reads the same with alpha as the first byte', () => {
    const pixels = plain.pixels.map((_, index) => plain.pixels[index % 4 === 0 ? index + 3 : index - 1]);
    expect(analyze({...plain, pixels, pixelFormat: 'ARGB'})).toEqual(analyze(plain));
  });

  test.each([60, 100, 150])('keeps its scale at %i bpm, when every beat falls on a heavy line', (rateBpm) => {
    expect(analyze(stripPicture({rateBpm})).rateBpm).toBe(rateBpm);
  });

  test('has no beat counted for its calibration pulse', () => {
    expect(analyze(stripPicture({hasPulse: true})).beats).toHaveLength(analyze(plain).beats.length);
  });

  test('shows no pause where glare hides a beat', () => {
    const glared = retouched(stripPicture({seconds: 8}), (value, x) => (x > 740 && x < 800 ? 255 : value));
    expect(analyze(glared)).toMatchObject(SINUS_AT_75);
  });

  test('earns less confidence where the pen has skipped', () => {
    const skipping = retouched(plain, (value, x) => (x % 100 > 30 && x % 100 < 38 ? 250 : value));
    expect(analyze(skipping).confidence).toBeLessThan(0.9 * analyze(plain).confidence);
  });

  test('with a flat line is asystole, not an empty grid', () => {
    expect(analyze(stripPicture({rhythm: 'asystole'}))).toMatchObject({found: true, label: 'asystole'});
  });

  test('of under two seconds is too short', () => {
    expect(analyze(stripPicture({seconds: 1.9}))).toMatchObject({found: false, reason: 'tooShort'});
  });

  test('can be read again at 50 mm/s from its result as JSON', () => {
    const {strip} = JSON.parse(JSON.stringify(analyze(stripPicture({paperSpeed: 50, seconds: 5}))));
    expect(readStrip(strip, {paperSpeed: 50})).toMatchObject({...SINUS_AT_75, paperSpeed: 50});
  });

  test('takes its rate from the grid even if one is entered', () => {
    expect(analyze(plain, {heartRate: 120}).rateBpm).toBe(75);
  });
});

describe('a page of leads', () => {
  test('is read from the rhythm strip at the bottom', () => {
    const page = leadsPicture({leads: 4, pxPerMm: 4});
    const {strip} = analyze(page);
    expect(strip.source).toBe('page');
    expect(Math.min(...strip.y)).toBeGreaterThan(0.75 * page.height);
  });

  test('with no rhythm strip has to be cropped', () => {
    expect(analyze(leadsPicture({leads: 3, pxPerMm: 4})).reason).toBe('severalLeads');
  });

  test('on its side has to be cropped', () => {
    expect(analyze(leadsPicture({leads: 4, pxPerMm: 4, seconds: 8, tiltDegrees: 90})).reason).toBe('severalLeads');
  });
});

describe('a monitor', () => {
  test('needs its heart rate', () => {
    expect(analyze(monitorPicture())).toMatchObject({found: false, reason: 'needsHeartRate'});
  });

  test('gives the intervals that paper would, once its rate is entered', () => {
    const result = analyze(monitorPicture({tiltDegrees: 6}), {heartRate: 75});
    expect(result).toMatchObject({...SINUS_AT_75, paperSpeed: null});
    expect(Math.abs(result.qtMs - analyze(plain).qtMs)).toBeLessThanOrEqual(12);
  });
});

test.each([
  ['a blank page', () => blankPicture()],
  ['darkness', () => blankPicture([4, 4, 6])],
  ['an empty grid', () => emptyGridPicture()],
  ['an empty photocopied grid', () => emptyGridPicture({gridColour: [20, 20, 20], tiltDegrees: 4})],
  ['a line chart', () => stripPicture({millivoltsAt: (seconds) => Math.abs((seconds % 4) - 2) - 0.6})],
  ['a single pixel', () => ({pixels: new Uint8Array(4), width: 1, height: 1})],
])('%s holds no strip', (_, picture) => {
  expect(analyze(picture())).toEqual(NO_STRIP);
});

test('progress rises to 1 in many small steps', () => {
  const progress = [...analyzeInSteps(plain)];
  expect(progress.length).toBeGreaterThan(50);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBe(1);
});
