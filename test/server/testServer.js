import {createMemoryServer} from './memoryServer.js';

export {refuse, reply} from './memoryServer.js';

/** The in-memory server with the routes that every tool relies on. A tool's tests add its own. */
export function createTestServer() {
  return createMemoryServer();
}
