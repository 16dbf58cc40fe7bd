// The operator's command: `npm run reports`.
import {z} from 'zod';
import {createPool} from '../database.js';
import {createLogger} from '../logger.js';
import {listReports} from './listReports.js';
import {VERDICTS} from './review.js';

const USAGE = `Set DATABASE_URL, and run one of:
  npm run reports                  list the open reports
  npm run reports -- dismiss ID    close a report, and change nothing else
  npm run reports -- remove ID     remove the listing or handle that it names
  npm run reports -- ban ID        remove it, and bar its author from the community`;

const verdictSchema = z.tuple([z.enum(Object.keys(VERDICTS)), z.uuid()]);

async function run(pool, args) {
  if (args.length === 0) {
    return listReports(pool);
  }
  const [verdict, id] = args;
  if (!(await VERDICTS[verdict](pool, id))) {
    throw new Error(`No open report ${id} to ${verdict}. A report of AI output can only be dismissed.`);
  }
  return `Done: ${verdict} ${id}`;
}

async function main(databaseUrl, args) {
  if (args.includes('--help')) {
    return USAGE;
  }
  if (!databaseUrl || (args.length > 0 && !verdictSchema.safeParse(args).success)) {
    throw new Error(USAGE);
  }
  const pool = createPool(databaseUrl, createLogger());
  return run(pool, args).finally(() => pool.end());
}

try {
  process.stdout.write(`${await main(process.env.DATABASE_URL, process.argv.slice(2))}\n`);
} catch (error) {
  process.stderr.write(`${error.message || error.code}\n`);
  process.exitCode = 1;
}
