// The journeys' API: the real server, on a database that lasts for one run.
import {once} from 'node:events';
import {describeUnreachable} from '../../dev/server/databases.js';
import {startDevServer} from '../../dev/server/devServer.js';
import {toldToStop} from '../../server/toldToStop.js';
import {createEmptyDatabase} from '../server/database.js';

const stopSignal = toldToStop();
const database = await createEmptyDatabase().catch((error) => {
  console.error(`${describeUnreachable(error)}, so journeys that need the server will fail.`);
  process.exit(0);
});

try {
  const stop = await startDevServer(database.url);
  process.send({databaseUrl: database.url});
  await Promise.race([stopSignal, once(process, 'disconnect')]);
  await stop();
} finally {
  await database.drop();
}
process.exit(0);
