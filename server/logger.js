import {pino} from 'pino';

/** An error's message and fields can quote an address, a body or a key, so only its kind and its stack frames are kept. */
function describeError(error) {
  const frames = error?.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm);
  return {type: error?.constructor?.name, code: error?.code, constraint: error?.constraint, frames};
}

/** Log a failure as `logger.error({error}, 'what failed')`. */
export function createLogger({level = 'info', destination} = {}) {
  return pino({level, errorKey: 'error', serializers: {error: describeError, err: describeError}}, destination);
}
