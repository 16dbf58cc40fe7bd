// Scores the reading of signals, with no photos. Usage: node scripts/rhythm/scoreSignals.js DATA_FOLDER [SPLIT]
import {readSignal} from '../../common/rhythm/signal/readSignal.js';
import {print} from '../bench/measure.js';
import {asPhotographed} from './asPhotographed.js';
import {rebuildStrips} from './rebuiltStrips.js';
import {printFalseReassurance, printScores} from './scores.js';
import {seededRandom} from './seededRandom.js';
import {loadStrips} from './strips.js';

const [folder, split = 'held-out'] = process.argv.slice(2);
if (!folder) {
  print('Name the data folder, which holds strips/.');
  process.exit(1);
}
const random = seededRandom(2);
const labelled = loadStrips(folder, split);

function readAll(strips, seconds) {
  return strips.map((strip) => ({strip, reading: readSignal(asPhotographed(strip, seconds, random))}));
}

for (const seconds of [10, 6]) {
  print(`\n${seconds} seconds of each ${split} strip, degraded as by a photo`);
  printScores(readAll(labelled, seconds));
  print("The same patients' waves, rebuilt as heart blocks and slow VT");
  printFalseReassurance(Array.from({length: 5}, () => readAll(rebuildStrips(labelled, random), seconds)).flat());
}
