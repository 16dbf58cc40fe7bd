import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';

const SPLITS = ['fit', 'fit', 'fit', 'tune', 'held-out'];

/** A patient's name alone decides the split, so no patient is ever on both sides, whatever data is added. */
function splitOf(patient) {
  return SPLITS[createHash('sha256').update(patient).digest().readUInt32BE(0) % SPLITS.length];
}

function readStrips(file) {
  return gunzipSync(readFileSync(file))
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

/**
 * The labelled strips in `<folder>/strips/` that belong to the named splits: 'fit', 'tune' or 'held-out'.
 * Each is `{id, patient, split, rhythm, hz, millivolts}`, with `rateBpm`, `prMs`, `qrsMs` and `qtMs` where known.
 */
export function loadStrips(folder, ...splits) {
  return readdirSync(join(folder, 'strips'))
    .sort()
    .flatMap((name) => readStrips(join(folder, 'strips', name)))
    .map((strip) => ({...strip, split: splitOf(strip.patient)}))
    .filter((strip) => splits.includes(strip.split))
    .map(({microvolts, ...strip}) => ({...strip, millivolts: new Float32Array(microvolts).map((uv) => uv / 1000)}));
}
