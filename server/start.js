// The production entry: `npm start`.
import {once} from 'node:events';
import {createServer} from './createServer.js';
import {migrate} from './database.js';
import {createLogger} from './logger.js';
import {createServices} from './services.js';
import {readSettings} from './settings.js';
import {toldToStop} from './toldToStop.js';

const logger = createLogger();

async function serve() {
  const settings = readSettings(process.env);
  await migrate(settings.DATABASE_URL, logger);
  const services = createServices(settings, logger);
  const server = createServer(services).listen(settings.PORT, settings.LISTEN_HOST);
  const stopSignal = toldToStop();
  await once(server, 'listening');
  logger.info({port: server.address().port}, 'listening');

  await stopSignal;
  await server.stop();
  await services.pool.end();
  logger.info('stopped');
}

serve().catch((error) => {
  // No request is involved here, so the message is safe to show.
  logger.fatal({error}, `The server can't run: ${error.message || error.code}`);
  process.exit(1);
});
