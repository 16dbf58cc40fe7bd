import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {LOOPBACK} from '../../dev/ports.js';
import {MAIL_SETTINGS} from './mail.js';

const START = path.join(import.meta.dirname, '../../server/start.js');

export function spawnServer(settings, file = START) {
  const env = {...MAIL_SETTINGS, PORT: 0, LISTEN_HOST: LOOPBACK, ...settings};
  return spawn(process.execPath, [file], {env, stdio: ['ignore', 'pipe', 'inherit']});
}

/** The first line that matches. Later output is thrown away, so that the program never waits to write it. */
export async function waitForLine(output, pattern) {
  const earlier = [];
  try {
    for await (const line of createInterface(output)) {
      if (pattern.test(line)) {
        return line;
      }
      earlier.push(line);
    }
  } finally {
    output.resume();
  }
  throw new Error(`The program ended before it was ready:\n${earlier.join('\n')}`);
}

/** A server in a process of its own, as `npm start` runs it. `stop` gives its [exit code, signal]. */
export async function launchServer(databaseUrl, file) {
  const program = spawnServer({DATABASE_URL: databaseUrl}, file);
  const exit = once(program, 'exit');
  const {port} = JSON.parse(await waitForLine(program.stdout, /"port":/));

  function stop(signal) {
    program.kill(signal);
    return exit;
  }

  return {url: `http://${LOOPBACK}:${port}`, pid: program.pid, stop};
}
