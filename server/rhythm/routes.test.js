import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {pictureFile} from '../../test/pictureFile.js';
import {assertRefused} from '../../test/server/assertRefused.js';
import {waitForJob} from '../../test/server/client.js';
import {dumpTables} from '../../test/server/database.js';
import {subscriber} from '../../test/server/grantAccess.js';
import {startServer} from '../../test/server/server.js';
import {blankPicture, stripPicture} from '../../test/stripPicture.js';
import {KEPT_MS, MOST_PICTURES_HELD} from './jobs.js';
import {deleteExpiredJobs} from './queries.js';
import {PICTURE, READINGS} from './routes.js';

const STRIP = await pictureFile(stripPicture({rateBpm: 75}));

const server = await startServer();
after(server.stop);

async function serverThatReads(context, readRhythm) {
  const other = await startServer({databaseUrl: server.databaseUrl, readRhythm});
  context.after(other.stop);
  return other;
}

function send(nurse, bytes = STRIP) {
  return nurse.post('/rhythm/analyze', bytes, {'Content-Type': 'image/jpeg'});
}

function poll(nurse, jobId) {
  return waitForJob(nurse, `/rhythm/analyze/${jobId}`);
}

async function analyze(nurse, bytes) {
  const started = await send(nurse, bytes);
  assert.equal(started.status, 202);
  return poll(nurse, started.body.jobId);
}

test('a strip is read', async () => {
  const {status, body} = await analyze(await subscriber(server));
  assert.deepEqual([status, body.label, body.rateBpm], [200, 'sinus', 75]);
});

test('a blank page is not found', async () => {
  const {body} = await analyze(await subscriber(server), await pictureFile(blankPicture()));
  assert.deepEqual([body.found, body.reason], [false, 'noStrip']);
});

test('a reading needs a session', async () => {
  assertRefused(await send(server), 401, 'notSignedIn');
});

test('a reading needs a subscription', async () => {
  assertRefused(await send(await server.signIn()), 403, 'needsSubscription');
});

test('a file that is not a picture is refused', async () => {
  assertRefused(await analyze(await subscriber(server), Buffer.from('Shift notes')), 400, 'notAnImage');
});

test('an empty file is refused', async () => {
  assertRefused(await analyze(await subscriber(server), Buffer.alloc(0)), 400, 'notAnImage');
});

test('a picture that is cut short is refused', async () => {
  assertRefused(await analyze(await subscriber(server), STRIP.subarray(0, STRIP.length / 2)), 400, 'damagedImage');
});

test('a file over the limit is refused', async () => {
  assertRefused(await send(await subscriber(server), Buffer.alloc(PICTURE.maxBytes + 1)), 413, 'tooLarge');
});

test('a small file of too many pixels is refused', async () => {
  const file = await pictureFile({width: 3000, height: 2000, pixels: new Uint8Array(4 * 3000 * 2000)}, 'png');
  assertRefused(await analyze(await subscriber(server), file), 400, 'imageTooLarge', /4.2 megapixels/);
});

test('only the sender can fetch a result', async () => {
  const {body} = await analyze(await subscriber(server));
  assertRefused(await poll(await subscriber(server), body.jobId), 404, 'noSuchJob');
});

test('a result whose reply was lost can be fetched again', async () => {
  const nurse = await subscriber(server);
  const {body} = await analyze(nurse);
  assert.deepEqual((await poll(nurse, body.jobId)).body, body);
});

test('a minute later, nothing is left of a reading', async () => {
  const nurse = await subscriber(server);
  const {body} = await analyze(nurse);
  server.clock.advance(KEPT_MS);
  assertRefused(await poll(nurse, body.jobId), 404, 'noSuchJob');
  await deleteExpiredJobs(server.pool, server.clock.now());
  assert.doesNotMatch(await dumpTables(server.pool), /millivolts/);
});

test('readings past the hourly limit are refused', async (context) => {
  const nurse = await subscriber(await serverThatReads(context, async () => ({result: {found: false}})));
  for (let sent = 0; sent < READINGS.max; sent++) {
    assert.equal((await send(nurse)).status, 202);
  }
  assertRefused(await send(nurse), 429, 'tooManyRequests');
});

test('a server with a full queue takes no more pictures', async (context) => {
  let release;
  const stuck = new Promise((resolve) => (release = resolve));
  context.after(() => release({}));
  const nurse = await subscriber(await serverThatReads(context, () => stuck));
  for (let sent = 0; sent < MOST_PICTURES_HELD; sent++) {
    assert.equal((await send(nurse)).status, 202);
  }
  assertRefused(await send(nurse), 503, 'readerBusy');
});

test('a worker that crashes fails its job', async (context) => {
  const nurse = await subscriber(await serverThatReads(context, () => Promise.reject(new Error('Out of memory'))));
  assertRefused(await analyze(nurse), 503, 'readerFailed');
});
