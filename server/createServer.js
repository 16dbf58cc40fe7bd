import http from 'node:http';
import {MINUTE_MS, SECOND_MS} from '../common/time.js';
import {createApp} from './app.js';
import {createBackground} from './background.js';
import {createLiveUpdates} from './friends/liveUpdates.js';
import {sweepExpired} from './sweepExpired.js';

// Longer than a load balancer's usual 60 s, so that it never reuses a connection that we are closing.
const KEEP_ALIVE_MS = 65 * SECOND_MS;
// The app gives up on a call after this long.
const DRAIN_MS = 10 * SECOND_MS;
// A phone that loses its signal in the middle of an upload would otherwise hold its place for 5 minutes.
const UPLOAD_MS = 30 * SECOND_MS;
const UPLOAD_CHECK_MS = 5 * SECOND_MS;
const IDLE_CHECK_MS = 50;
const SWEEP_MS = 10 * MINUTE_MS;

async function drain(server) {
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idleCheck);
  clearTimeout(deadline);
}

/** An http.Server, not yet listening. Its `stop()` lets calls finish, and leaves the pool to whoever made it. */
export function createServer(services) {
  const background = createBackground(services.logger);
  const liveUpdates = createLiveUpdates({...services, background});
  const server = http.createServer(
    {keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: UPLOAD_MS, connectionsCheckingInterval: UPLOAD_CHECK_MS},
    createApp({...services, background, liveUpdates}),
  );
  liveUpdates.attach(server);
  background.every('sweep expired rows', SWEEP_MS, () => sweepExpired(services));

  async function stop() {
    await Promise.all([drain(server), liveUpdates.close()]);
    await background.stop();
  }

  return Object.assign(server, {stop});
}
