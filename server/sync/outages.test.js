import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createClient} from '../../test/server/client.js';
import {CAN_START_CLUSTER, startCluster} from '../../test/server/cluster.js';
import {createEmptyDatabase} from '../../test/server/database.js';
import {subscriber} from '../../test/server/grantAccess.js';
import {launchServer} from '../../test/server/launch.js';
import {startServer} from '../../test/server/server.js';
import {startSyncing} from '../../test/server/syncingPhones.js';

const NURSES = 4;
const skip = !CAN_START_CLUSTER && "PostgreSQL's programs are not on this machine";

async function withServer(databaseUrl, work) {
  const server = await startServer({databaseUrl});
  return work(server).finally(server.stop);
}

async function syncThroughTwoCopies(context, databaseUrl) {
  const copies = await Promise.all([launchServer(databaseUrl), launchServer(databaseUrl)]);
  context.after(() => Promise.all(copies.map((copy) => copy.stop('SIGKILL'))));
  const nurses = await withServer(databaseUrl, (server) =>
    Promise.all(Array.from({length: NURSES}, () => subscriber(server))),
  );
  const phones = startSyncing(nurses, copies);
  await phones.underWay;
  return {copies, phones};
}

async function assertNothingLostOrDoubled(phones, databaseUrl) {
  const accounts = await phones.accounts;
  for (const {acknowledged, fetched} of accounts) {
    fetched.forEach((records) => assert.deepEqual(records, acknowledged));
  }
  const writes = await withServer(databaseUrl, ({pool}) => pool.query('SELECT FROM given_revisions'));
  assert.equal(writes.rowCount, accounts.flatMap(({acknowledged}) => acknowledged).length);
}

for (const [event, signal] of Object.entries({restarts: 'SIGINT', crashes: 'SIGQUIT'})) {
  test(
    `when PostgreSQL ${event} mid-sync, both copies recover with nothing lost or doubled`,
    {skip},
    async (context) => {
      const cluster = await startCluster();
      context.after(cluster.remove);
      const {copies, phones} = await syncThroughTwoCopies(context, cluster.url);

      await cluster.stop(signal);
      await phones.firstFailure;
      await cluster.start();

      await assertNothingLostOrDoubled(phones, cluster.url);
      for (const {url} of copies) {
        assert.equal((await createClient(url).get('/health')).status, 200);
      }
    },
  );
}

for (const [event, signal] of Object.entries({stopped: 'SIGTERM', killed: 'SIGKILL'})) {
  test(`when one of two copies is ${event} mid-sync, nothing is lost or doubled`, async (context) => {
    const database = await createEmptyDatabase();
    context.after(database.drop);
    const {copies, phones} = await syncThroughTwoCopies(context, database.url);

    await copies[0].stop(signal);
    await phones.firstFailure;

    await assertNothingLostOrDoubled(phones, database.url);
  });
}
