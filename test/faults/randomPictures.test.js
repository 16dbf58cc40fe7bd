import fc from 'fast-check';
import {analyze} from '../../common/rhythm/analyze.js';
import {monitorPicture, stripPicture} from '../stripPicture.js';

const REASONS = ['noStrip', 'severalLeads', 'tooShort', 'needsHeartRate', 'noBeats'];

const side = fc.oneof(fc.integer({min: 1, max: 12}), fc.integer({min: 1, max: 400}));
// Repeating a few bytes draws stripes and checks, which look more like a grid than noise does.
const pattern = fc.uint8Array({minLength: 1, maxLength: 200, size: 'max'});

const tenthsOfMillivolt = fc.oneof({arbitrary: fc.constant(0), weight: 4}, fc.integer({min: -30, max: 30}));

const patterned = fc.record({width: side, height: side, bytes: pattern});
const scribble = fc.record({
  seconds: fc.integer({min: 1, max: 4}),
  levels: fc.array(tenthsOfMillivolt, {minLength: 1, maxLength: 60, size: 'max'}),
});

function drawPattern({width, height, bytes}) {
  return {width, height, pixels: new Uint8Array(4 * width * height).map((_, at) => bytes[at % bytes.length])};
}

function traceOf({seconds, levels}) {
  return {seconds, millivoltsAt: (time) => levels[Math.floor(20 * time) % levels.length] / 10};
}

function isSound({found, reason, confidence, rateBpm, prMs, qrsMs, qtMs, qtcMs}) {
  if (!found) {
    return REASONS.includes(reason);
  }
  const measured = [rateBpm, prMs, qrsMs, qtMs, qtcMs].filter((value) => value !== null);
  return confidence >= 0 && confidence <= 1 && measured.every((value) => Number.isFinite(value) && value > 0);
}

test.each([
  ['pattern of any size', patterned, drawPattern, 60],
  ['scribble on ECG paper', scribble, (drawn) => stripPicture(traceOf(drawn)), 8],
  ['scribble on a monitor', scribble, (drawn) => monitorPicture(traceOf(drawn)), 8],
])('any %s gives a sound reading, or the reason why not', (_, anyDrawing, draw, numRuns) => {
  fc.assert(
    fc.property(anyDrawing, fc.integer({min: 15, max: 300}), (drawing, heartRate) => {
      expect(isSound(analyze(draw(drawing), {heartRate}))).toBe(true);
    }),
    {numRuns, endOnFailure: true},
  );
});
