import {fork} from 'node:child_process';
import {once} from 'node:events';
import {JOURNEY_PORTS} from './ports.js';

/** The server has a process of its own, so that Playwright doesn't transpile it. */
export default async function startApi() {
  const env = {...process.env, PREVIEW_PORT: String(JOURNEY_PORTS.preview)};
  const api = fork(new URL('server.js', import.meta.url), {env, execArgv: []});
  const exited = once(api, 'exit');
  const [message] = await Promise.race([once(api, 'message'), exited]);
  if (api.exitCode) {
    throw new Error('The server failed to start.');
  }
  process.env.JOURNEY_DATABASE_URL = message?.databaseUrl ?? '';

  return async function stopApi() {
    api.kill();
    await exited;
  };
}
