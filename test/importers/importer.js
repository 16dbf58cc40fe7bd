import {spawnSync} from 'node:child_process';
import {existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {crc32} from 'node:zlib';
import {unpackCollection} from '../../src/library/search/collection.js';

function readSet(file) {
  const {size, entryAt} = unpackCollection(JSON.parse(readFileSync(file, 'utf8')));
  return Array.from({length: size}, (_, row) => entryAt(row));
}

/** Gives each test a folder, and returns a function that saves `files` in it and runs the importer on `source`. */
export function setUpImporter(script, kind) {
  let folder;
  beforeEach(() => {
    folder = mkdtempSync(path.join(tmpdir(), 'penlight-'));
  });
  afterEach(() => rmSync(folder, {recursive: true}));

  return function runImporter(files, source = Object.keys(files)[0]) {
    for (const [name, content] of Object.entries(files)) {
      mkdirSync(path.dirname(path.join(folder, name)), {recursive: true});
      writeFileSync(path.join(folder, name), content);
    }
    const run = spawnSync(process.execPath, [script, path.join(folder, source), '--out', folder], {encoding: 'utf8'});
    const output = path.join(folder, `${kind}.json`);
    return {...run, entries: existsSync(output) ? readSet(output) : null};
  };
}

/** A zip that holds one file, uncompressed. */
export function zipOf(name, content) {
  const data = Buffer.from(content);
  const facts = Buffer.alloc(26);
  facts.writeUInt32LE(crc32(data), 10);
  facts.writeUInt32LE(data.length, 14);
  facts.writeUInt32LE(data.length, 18);
  facts.writeUInt16LE(name.length, 22);
  const file = Buffer.concat([Buffer.from('PK\x03\x04'), facts, Buffer.from(name), data]);
  const directory = Buffer.concat([Buffer.from('PK\x01\x02\0\0'), facts, Buffer.alloc(14), Buffer.from(name)]);
  const end = Buffer.alloc(18);
  end.writeUInt16LE(1, 4);
  end.writeUInt16LE(1, 6);
  end.writeUInt32LE(directory.length, 8);
  end.writeUInt32LE(file.length, 12);
  return Buffer.concat([file, directory, Buffer.from('PK\x05\x06'), end]);
}
