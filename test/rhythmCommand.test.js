import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pictureFile} from './pictureFile.js';
import {blankPicture, monitorPicture, stripPicture} from './stripPicture.js';

const folder = mkdtempSync(join(tmpdir(), 'penlight-read-'));

function read(...args) {
  const options = {encoding: 'utf8', env: {...process.env, INIT_CWD: folder}};
  const {stdout, stderr, status} = spawnSync(process.execPath, ['scripts/rhythm/read.js', ...args], options);
  return {
    stderr,
    status,
    lines: stdout
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line)),
  };
}

beforeAll(async () => {
  writeFileSync(join(folder, 'strip.jpg'), await pictureFile(stripPicture(), 'jpeg'));
  writeFileSync(join(folder, 'monitor.png'), await pictureFile(monitorPicture(), 'png'));
  writeFileSync(join(folder, 'blank.png'), await pictureFile(blankPicture(), 'png'));
});

afterAll(() => rmSync(folder, {recursive: true}));

test('each file gets a line, with null for what was not measured', () => {
  expect(read('strip.jpg', 'blank.png')).toMatchObject({
    status: 0,
    lines: [
      {file: 'strip.jpg', found: true, label: 'sinus', rateBpm: 75},
      {file: 'blank.png', found: false, label: null, alternates: [], rateBpm: null, qtcMs: null},
    ],
  });
});

test('a monitor is read at the heart rate given', () => {
  expect(read('--heart-rate', '75', 'monitor.png').lines).toMatchObject([{label: 'sinus', rateBpm: 75}]);
});

test('a missing file fails the run without stopping it', () => {
  expect(read('missing.png', 'strip.jpg')).toMatchObject({
    status: 1,
    lines: [{reason: 'unreadableFile'}, {found: true}],
  });
});

test('a heart rate that is no number is refused', () => {
  expect(read('--heart-rate', 'fast', 'monitor.png').stderr).toContain('--heart-rate must be a number');
});
