// Fits json/rhythmNetwork.json. Usage: node scripts/rhythm/fitRhythms.js DATA_FOLDER
import {writeFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {format, resolveConfig} from 'prettier';
import {best, mean} from '../../common/rhythm/numbers.js';
import {describeStrip} from '../../common/rhythm/signal/features/describeStrip.js';
import {nameRhythm} from '../../common/rhythm/signal/nameRhythm.js';
import {surveyStrip} from '../../common/rhythm/signal/surveyStrip.js';
import {print} from '../bench/measure.js';
import {asPhotographed} from './asPhotographed.js';
import {fitNetwork} from './fitNetwork.js';
import {rebuildStrips} from './rebuiltStrips.js';
import {seededRandom} from './seededRandom.js';
import {loadStrips} from './strips.js';

const NETWORK_FILE = fileURLToPath(new URL('../../json/rhythmNetwork.json', import.meta.url));
const CUT_SECONDS = [10, 10, 10, 10, 8, 6, 6, 6, 6, 5, 4, 3];
const REBUILT_CUT_SECONDS = [10, 10, 6, 6, 6, 4];

function networkLabel(rhythm) {
  return rhythm.startsWith('sinus') ? 'sinus' : rhythm;
}

/** An example from each strip that has beats. Each is played a little fast or slow, as another patient's might be. */
function examplesOf(strips, seconds, random) {
  return strips.flatMap((strip) => {
    const {millivolts, hz} = asPhotographed(strip, seconds, random);
    const surveyed = surveyStrip({millivolts, hz: hz * random(0.97, 1.03)});
    return surveyed.beats.length === 0 ? [] : {features: describeStrip(surveyed), label: networkLabel(strip.rhythm)};
  });
}

function squaredConfidenceError(network, example) {
  const {label, confidence} = nameRhythm(network, example.features);
  return (confidence - Number(networkLabel(label) === example.label)) ** 2;
}

/** Softens or sharpens the network's chances until the confidence best fits patients that it hasn't seen. */
function calibrate(network, examples) {
  const candidates = Array.from({length: 21}, (_, step) => ({...network, temperature: (12 + step) / 20}));
  return best(candidates, (candidate) => -mean(examples.map((example) => squaredConfidenceError(candidate, example))));
}

const [folder] = process.argv.slice(2);
if (!folder) {
  print('Name the data folder, which holds strips/.');
  process.exit(1);
}
const random = seededRandom(1);
const [toFit, toTune] = [loadStrips(folder, 'fit'), loadStrips(folder, 'tune')];
const examples = [
  ...CUT_SECONDS.flatMap((seconds) => examplesOf(toFit, seconds, random)),
  ...REBUILT_CUT_SECONDS.flatMap((seconds) => examplesOf(rebuildStrips(toFit, random), seconds, random)),
];
const unseen = [10, 10, 6, 6].flatMap((seconds) => examplesOf(toTune, seconds, random));
const network = calibrate(fitNetwork(examples, random), unseen);
const style = {...(await resolveConfig(NETWORK_FILE)), filepath: NETWORK_FILE};
writeFileSync(NETWORK_FILE, await format(JSON.stringify(network), style));
print(`Fitted to ${examples.length} examples from ${toFit.length} strips, at temperature ${network.temperature}.`);
