import {isOutage} from '../database.js';
import {databaseDown, notSignedIn, Refusal} from './Refusal.js';

const FOREIGN_KEY_VIOLATION = '23503';

export function refuseUnknownRoute() {
  throw new Refusal(404, 'notFound', 'The server has no such route.');
}

function asRefusal(error) {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof URIError) {
    return new Refusal(400, 'badRequest', 'The path has a broken % escape.');
  }
  // Her other phone deleted the account while this call was under way.
  if (error.code === FOREIGN_KEY_VIOLATION && error.detail?.endsWith('table "users".')) {
    return notSignedIn();
  }
  return null;
}

function describeFailure(error) {
  return isOutage(error) ? databaseDown() : new Refusal(500, 'serverError', 'The server failed. Try again.');
}

export function answerErrors({logger}) {
  return (error, request, response, _next) => {
    const refusal = asRefusal(error);
    if (!refusal) {
      logger.error({error, route: request.route?.path}, 'request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const {status, code, message, details} = refusal ?? describeFailure(error);
    if (details.retryAfterSeconds) {
      response.set('Retry-After', details.retryAfterSeconds);
    }
    response.status(status).json({error: code, message, ...details});
  };
}
