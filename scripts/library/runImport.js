import {existsSync} from 'node:fs';
import {mkdir, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {formatNumber} from '../../common/formatDose.js';
import {packCollection} from '../../src/library/search/collection.js';

export const FULL_SETS_FOLDER = path.resolve(import.meta.dirname, '../../json/library/full');

function readArguments(usage) {
  const options = {out: {type: 'string', default: FULL_SETS_FOLDER}};
  const {values, positionals} = parseArgs({allowPositionals: true, options});
  if (positionals.length !== 1) {
    throw new Error(`Usage: ${usage}`);
  }
  // npm runs scripts in the project's folder, and keeps the caller's in INIT_CWD.
  const [source, folder] = [positionals[0], values.out].map((name) => path.resolve(process.env.INIT_CWD ?? '', name));
  if (!existsSync(source)) {
    throw new Error(`${source}: there is no such file or folder.`);
  }
  return {source, folder};
}

// The rename is atomic, so an import that fails or is stopped leaves the old set whole.
async function replaceFile(file, text) {
  await mkdir(path.dirname(file), {recursive: true});
  await writeFile(`${file}.part`, text);
  await rename(`${file}.part`, file);
}

/** Runs an importer's command. `read(source, showProgress)` gives the entries, or throws to say why it can't. */
export async function runImport({kind, noun, usage, read}) {
  try {
    const {source, folder} = readArguments(usage);
    console.log(`Reading ${source}`);
    const entries = await read(source, console.log);
    const count = `${formatNumber(entries.length)} ${noun}`;
    console.log(`Indexing ${count}`);
    const file = path.join(folder, `${kind}.json`);
    await replaceFile(file, JSON.stringify(packCollection(kind, entries)));
    console.log(`Wrote ${count} to ${file}`);
  } catch (error) {
    console.error(`${error.message}\nNothing was changed.`);
    process.exitCode = 1;
  }
}
