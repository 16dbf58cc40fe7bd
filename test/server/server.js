import {once} from 'node:events';
import {upsertUser} from '../../server/auth/queries.js';
import {startSession} from '../../server/auth/sessions.js';
import {createServer} from '../../server/createServer.js';
import {createLogger} from '../../server/logger.js';
import {createServices} from '../../server/services.js';
import {readSettings} from '../../server/settings.js';
import {createClient} from './client.js';
import {createTestDatabase} from './database.js';
import {MAIL_SETTINGS, newEmail} from './mail.js';

function createStoppedClock() {
  let time = Date.now();
  return {now: () => time, set: (newTime) => (time = newTime), advance: (ms) => (time += ms)};
}

/** The real server on a free port, with a database of its own unless it is given another copy's `databaseUrl`. */
export async function startServer({databaseUrl, settings: extraSettings, ...standIns} = {}) {
  const database = databaseUrl ? {url: databaseUrl, drop() {}} : await createTestDatabase();
  const logs = [];
  const mails = [];
  const settings = readSettings({DATABASE_URL: database.url, ...MAIL_SETTINGS, ...extraSettings});
  const services = {
    ...createServices(settings, createLogger({destination: {write: (line) => logs.push(line)}})),
    clock: createStoppedClock(),
    mailer: {sendMail: async (mail) => mails.push(mail)},
    ...standIns,
  };
  const {pool, clock} = services;
  const server = createServer(services).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  async function signIn(email = newEmail()) {
    const id = await upsertUser(pool, email, clock.now());
    const token = await startSession(pool, id, clock.now());
    return {id, email, token, ...createClient(url, token)};
  }

  async function stop() {
    await server.stop();
    await pool.end();
    await database.drop();
  }

  return {url, databaseUrl: database.url, services, pool, clock, logs, mails, signIn, stop, ...createClient(url)};
}
