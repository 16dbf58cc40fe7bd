import {readdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {gunzipSync} from 'node:zlib';
import yauzl from 'yauzl';

const ZIP = /\.zip$/i;
const GZIP = /\.gz$/i;

function naming(name, error) {
  return new Error(`${name}: ${error.message}`, {cause: error});
}

/** Runs `job`, and puts the file's name on whatever goes wrong. */
export async function blaming(name, job) {
  try {
    return await job();
  } catch (error) {
    throw naming(name, error);
  }
}

// macOS leaves a hidden "._" twin beside each file that it copies or zips.
function isWorthOpening(name, wanted) {
  const base = path.basename(name);
  return !base.startsWith('.') && (ZIP.test(base) || wanted.test(base.replace(GZIP, '')));
}

async function* entriesOf(name, zip) {
  try {
    yield* zip.eachEntry();
  } catch (error) {
    throw naming(name, error);
  }
}

async function* textsInZip(name, open, wanted) {
  const zip = await blaming(name, open);
  for await (const entry of entriesOf(name, zip)) {
    if (isWorthOpening(entry.fileName, wanted)) {
      const innerName = `${name}/${entry.fileName}`;
      const bytes = await blaming(innerName, async () => buffer(await zip.openReadStreamPromise(entry)));
      yield* ZIP.test(innerName)
        ? textsInZip(innerName, () => yauzl.fromBufferPromise(bytes), wanted)
        : [await decode(innerName, bytes)];
    }
  }
}

async function decode(name, bytes) {
  const unpacked = GZIP.test(name) ? await blaming(name, () => gunzipSync(bytes)) : bytes;
  return {name, text: new TextDecoder().decode(unpacked)};
}

async function* textsInFile(file, wanted) {
  yield* ZIP.test(file)
    ? textsInZip(file, () => yauzl.openPromise(file), wanted)
    : [await decode(file, await readFile(file))];
}

/** Yields the {name, text} of a file or, from a folder or a zip at any depth, of each file whose name is `wanted`. */
export async function* textsIn(source, wanted) {
  if (!(await stat(source)).isDirectory()) {
    yield* textsInFile(source, wanted);
    return;
  }
  const names = await readdir(source, {recursive: true});
  for (const name of names.filter((candidate) => isWorthOpening(candidate, wanted)).sort()) {
    yield* textsInFile(path.join(source, name), wanted);
  }
}
