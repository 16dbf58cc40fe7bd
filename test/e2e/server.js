// The journeys' API: the real server, on a database that lasts for one run. It logs to JOURNEY_LOG.
import {once} from 'node:events';
import pino from 'pino';
import {describeUnreachable} from '../../dev/server/databases.js';
import {startDevServer} from '../../dev/server/devServer.js';
import {createLogger} from '../../server/logger.js';
import {toldToStop} from '../../server/toldToStop.js';
import {createEmptyDatabase} from '../server/database.js';
import {JOURNEY_LOG} from './ports.js';

const stopSignal = toldToStop();
const database = await createEmptyDatabase().catch((error) => {
  console.error(`${describeUnreachable(error)}, so journeys that need the server will fail.`);
  process.exit(0);
});

try {
  const destination = pino.destination({dest: JOURNEY_LOG, append: false, mkdir: true, sync: true});
  const stop = await startDevServer(database.url, {}, createLogger({level: 'trace', destination}));
  process.send({databaseUrl: database.url});
  await Promise.race([stopSignal, once(process, 'disconnect')]);
  await stop();
} finally {
  await database.drop();
}
process.exit(0);
