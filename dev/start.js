// `npm run dev`.
import {concurrently} from 'concurrently';
import {inboxCommand, PREVIEW_COMMAND} from './commands.js';
import {LOOPBACK, PORTS} from './ports.js';
import {createDatabaseIfMissing, DATABASE_URL, describeUnreachable} from './server/databases.js';
import {TEST_LOGINS} from './server/seed.js';

const APP = [
  {name: 'preview', command: PREVIEW_COMMAND},
  {name: 'metro', command: `react-native start --no-interactive --host ${LOOPBACK} --port ${PORTS.metro}`},
];
const SERVER = [
  {name: 'api', command: 'node dev/server/start.js'},
  {name: 'inbox', command: inboxCommand(PORTS)},
];

async function prepareDatabase() {
  try {
    await createDatabaseIfMissing(DATABASE_URL);
    return true;
  } catch (error) {
    console.log(`${describeUnreachable(error)}, so only the offline app starts.`);
    return false;
  }
}

const hasDatabase = await prepareDatabase();
const programs = hasDatabase ? [...APP, ...SERVER] : APP;

programs.forEach(({name}) => console.log(`${name.padEnd(8)} http://localhost:${PORTS[name]}`));
if (hasDatabase) {
  console.log(`Sign in as ${TEST_LOGINS.map(({email}) => email).join(', ')} or anyone. The code arrives in the inbox.`);
}

// Each program has already said why it failed.
await concurrently(programs, {killOthersOn: ['failure', 'success']}).result.catch(() => {
  process.exitCode = 1;
});
