// npm run rhythm:read -- [--heart-rate N] [--paper-speed 25|50] FILE…: prints one JSON line for each picture.
import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {analyze, HEART_RATES, PAPER_SPEEDS} from '../../common/rhythm/analyze.js';
import {decodeImage, IMAGE_TOO_LARGE, MAX_IMAGE_BYTES} from '../../server/rhythm/decodeImage.js';

const USAGE = 'Usage: npm run rhythm:read -- [--heart-rate N] [--paper-speed 25|50] FILE…';
const MEASUREMENTS = ['rateBpm', 'prMs', 'qrsMs', 'qtMs', 'qtcMs'];
const MESSAGES = {
  noStrip: 'Could not find a strip; retake in good light',
  severalLeads: 'The picture shows several leads. Crop it to one.',
  tooShort: 'The strip is too short to read.',
  needsHeartRate: 'This looks like a monitor. Give the rate that it shows with --heart-rate.',
  noBeats: 'This looks like a monitor, but it shows no beats to take a time scale from.',
};

function readArguments() {
  const {values, positionals: files} = parseArgs({
    allowPositionals: true,
    options: {'heart-rate': {type: 'string'}, 'paper-speed': {type: 'string', default: '25'}},
  });
  const heartRate = 'heart-rate' in values ? Number(values['heart-rate']) : undefined;
  const paperSpeed = Number(values['paper-speed']);
  if (heartRate !== undefined && !(heartRate >= HEART_RATES.min && heartRate <= HEART_RATES.max)) {
    throw new Error(`--heart-rate must be a number from ${HEART_RATES.min} to ${HEART_RATES.max}.`);
  }
  if (!PAPER_SPEEDS.includes(paperSpeed)) {
    throw new Error(`--paper-speed must be ${PAPER_SPEEDS.join(' or ')}.`);
  }
  if (files.length === 0) {
    throw new Error('Name at least one JPEG or PNG file.');
  }
  return {files, options: {heartRate, paperSpeed}};
}

async function loadImage(file) {
  // npm runs scripts in the project's folder, and keeps the caller's in INIT_CWD.
  const location = path.resolve(process.env.INIT_CWD ?? '', file);
  try {
    const {size} = await stat(location);
    return size > MAX_IMAGE_BYTES ? IMAGE_TOO_LARGE : await decodeImage(await readFile(location));
  } catch (error) {
    return {error: 'unreadableFile', message: error.message};
  }
}

function printLine(
  file,
  {found = false, label = null, confidence = null, alternates = [], reason, message, ...result},
) {
  const measurements = Object.fromEntries(MEASUREMENTS.map((name) => [name, result[name] ?? null]));
  console.log(JSON.stringify({file, found, label, confidence, alternates, ...measurements, reason, message}));
}

async function readFiles({files, options}) {
  for (const file of files) {
    const image = await loadImage(file);
    if (image.error) {
      printLine(file, {reason: image.error, message: image.message});
      process.exitCode = 1;
    } else {
      const result = analyze(image, options);
      printLine(file, {...result, message: MESSAGES[result.reason]});
    }
  }
}

let request;
try {
  request = readArguments();
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exit(2);
}
await readFiles(request);
