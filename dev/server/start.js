// The API of `npm run dev`.
import {toldToStop} from '../../server/toldToStop.js';
import {DATABASE_URL} from './databases.js';
import {startDevServer} from './devServer.js';

const stop = await startDevServer(DATABASE_URL, process.env);
await toldToStop();
await stop();
