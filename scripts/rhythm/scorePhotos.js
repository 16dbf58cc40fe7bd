// npm run rhythm:score -- DATA_FOLDER [fit|tune|held-out]: draws each labelled strip as a photo and scores the reading.
// Drawing takes most of the time, so the photos are kept until the drawing code changes.
import {createHash} from 'node:crypto';
import {existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {analyze} from '../../common/rhythm/analyze.js';
import {durationOf, tracePoints} from '../../common/rhythm/overlay.js';
import {decodeImage} from '../../server/rhythm/decodeImage.js';
import {aimCamera} from './draw/camera.js';
import {createChance} from './draw/chance.js';
import {NOT_STRIPS} from './draw/others.js';
import {drawStrip} from './draw/paper.js';
import {photograph} from './draw/photograph.js';
import {printScores} from './scores.js';
import {loadStrips} from './strips.js';

const PHOTOS_OF_EACH_NON_STRIP = 12;
const SCALE_TOLERANCE = 0.03;

function hashOf(text) {
  return createHash('sha256').update(text).digest().readUInt32BE(0);
}

function createPhotoFolder() {
  const code = join(import.meta.dirname, 'draw');
  const version = hashOf(
    readdirSync(code)
      .map((name) => readFileSync(join(code, name), 'utf8'))
      .join(),
  );
  const folder = join(tmpdir(), `penlight-photos-${version}`);
  mkdirSync(folder, {recursive: true});
  return folder;
}

async function drawAndRead(name, draw) {
  const chance = createChance(hashOf(name));
  const drawing = draw(chance);
  const camera = aimCamera(drawing, chance);
  const file = join(photoFolder, `${encodeURIComponent(name)}.jpg`);
  if (!existsSync(file)) {
    writeFileSync(file, await photograph(drawing, camera, chance));
  }
  return {camera, result: analyze(await decodeImage(readFileSync(file)))};
}

function hasWrongScale(result, camera) {
  const points = tracePoints(result);
  const [from, to] = [points[0], points.at(-1)].map(({x, y}) => camera.toPaper(x, y).u);
  return Math.abs(Math.abs(to - from) / result.paperSpeed / durationOf(result) - 1) > SCALE_TOLERANCE;
}

async function scoreStrips(strips) {
  const readings = [];
  let wrongScales = 0;
  for (const strip of strips) {
    const {camera, result} = await drawAndRead(strip.id, (chance) => drawStrip(strip, chance));
    readings.push({strip, reading: result.found ? result : null});
    wrongScales += Number(result.found && hasWrongScale(result, camera));
  }
  printScores(readings);
  console.log(`Strips found: ${readings.filter(({reading}) => reading).length} of ${readings.length}`);
  console.log(`Time scale out by more than ${100 * SCALE_TOLERANCE}%: ${wrongScales}`);
}

async function scoreNonStrips() {
  for (const [kind, draw] of Object.entries(NOT_STRIPS)) {
    let notFound = 0;
    for (let index = 0; index < PHOTOS_OF_EACH_NON_STRIP; index++) {
      const {result} = await drawAndRead(`${split} ${kind} ${index}`, draw);
      notFound += Number(!result.found);
    }
    console.log(`Not found, ${kind}: ${notFound} of ${PHOTOS_OF_EACH_NON_STRIP}`);
  }
}

const [dataFolder, split = 'held-out'] = process.argv.slice(2);
if (!dataFolder) {
  console.error('Usage: npm run rhythm:score -- DATA_FOLDER [fit|tune|held-out]');
  process.exit(2);
}
const photoFolder = createPhotoFolder();
console.log(`The photos are in ${photoFolder}`);
await scoreStrips(loadStrips(dataFolder, split));
await scoreNonStrips();
