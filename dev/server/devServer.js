import {once} from 'node:events';
import {pino} from 'pino';
import {createServer} from '../../server/createServer.js';
import {migrate} from '../../server/database.js';
import {createServices} from '../../server/services.js';
import {readSettings} from '../../server/settings.js';
import {LOOPBACK, PORTS} from '../ports.js';
import {seed} from './seed.js';
import {STAND_INS} from './standIns.js';

// Unlike production's, this logger shows an error's message.
const devLogger = pino({level: 'warn', base: null, serializers: {error: pino.stdSerializers.err}});

function merge(standIns, part) {
  return Object.assign({}, ...standIns.map((standIn) => standIn[part]));
}

/** The real server with test logins and stand-ins handed in. Gives the function that stops it. */
export async function startDevServer(databaseUrl, environment = {}, logger = devLogger) {
  const standIns = await Promise.all(STAND_INS.map((start) => start()));
  const settings = readSettings({
    PASSKEY_ORIGIN: `http://localhost:${PORTS.preview}`,
    ...merge(standIns, 'settings'),
    ...environment,
    DATABASE_URL: databaseUrl,
    SMTP_URL: `smtp://${LOOPBACK}:${PORTS.smtp}`,
    MAIL_FROM: 'Penlight <penlight@example.com>',
  });
  await migrate(databaseUrl, logger);
  const services = {...createServices(settings, logger), ...merge(standIns, 'services')};
  await seed(services.pool);
  const server = createServer(services).listen(PORTS.api, LOOPBACK);
  await once(server, 'listening');

  return async function stop() {
    await server.stop();
    await services.pool.end();
    await Promise.all(standIns.map((standIn) => standIn.stop?.()));
  };
}
