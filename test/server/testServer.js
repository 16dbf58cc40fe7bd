import {telemetrySchema} from '../../common/telemetry.js';
import {addAccountRoutes, addPasskeyRoutes} from './memoryAccounts.js';
import {createMemoryServer, refuse, reply} from './memoryServer.js';
import {addSyncRoutes} from './memorySync.js';

export {refuse, reply};

function takeTelemetry({body}) {
  return telemetrySchema.safeParse(body).success ? reply(204) : refuse(400, 'badRequest');
}

/** The in-memory server with sign-in, sync and telemetry. A tool's tests add its own routes. */
export function createTestServer() {
  const server = createMemoryServer();
  const mailedCodes = addAccountRoutes(server);
  const {syncedRows, backUpSync} = addSyncRoutes(server);
  addPasskeyRoutes(server);
  server.route('POST /telemetry', takeTelemetry, {isOpen: true});
  return {...server, mailedCodes, syncedRows, backUpSync};
}
