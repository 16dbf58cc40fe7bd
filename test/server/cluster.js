import {execFileSync, spawn, spawnSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {chownSync, existsSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import net from 'node:net';
import {tmpdir, userInfo} from 'node:os';
import path from 'node:path';
import {LOOPBACK} from '../../dev/ports.js';
import {waitForLine} from './launch.js';

const PROGRAMS = spawnSync('pg_config', ['--bindir'], {encoding: 'utf8'}).stdout?.trim() ?? '';
const NOBODY = {uid: 65534, gid: 65534};

/** False where PostgreSQL runs elsewhere, as in a container. */
export const CAN_START_CLUSTER = existsSync(path.join(PROGRAMS, 'initdb'));

async function findFreePort() {
  const server = net.createServer().listen(0, LOOPBACK);
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL, for a test that has to stop one. SIGINT shuts it down, and SIGQUIT crashes it. */
export async function startCluster() {
  // PostgreSQL refuses to run as root.
  const {uid, gid} = userInfo().uid === 0 ? NOBODY : userInfo();
  const folder = mkdtempSync(path.join(tmpdir(), 'penlight-postgres-'));
  const options = {uid, gid, cwd: folder, env: {LC_ALL: 'C'}};
  const password = randomUUID();
  chownSync(folder, uid, gid);
  writeFileSync(path.join(folder, 'password'), password);
  const setUp = ['-D', 'data', '-U', 'postgres', '-A', 'password', '-E', 'UTF8', '--pwfile=password', '--no-sync'];
  execFileSync(path.join(PROGRAMS, 'initdb'), setUp, options);
  const port = await findFreePort();
  let program;
  let exit;

  async function start() {
    program = spawn(path.join(PROGRAMS, 'postgres'), ['-D', 'data', '-h', LOOPBACK, '-p', port, '-k', ''], options);
    exit = once(program, 'exit');
    await waitForLine(program.stderr, /ready to accept connections/);
  }

  async function stop(signal) {
    program.kill(signal);
    await exit;
  }

  async function remove() {
    await stop('SIGINT');
    rmSync(folder, {recursive: true});
  }

  await start();
  return {url: `postgres://postgres:${password}@${LOOPBACK}:${port}/postgres`, start, stop, remove};
}
