import {notSignedIn} from '../http/Refusal.js';
import {findSession} from './sessions.js';

/** Sets `request.userId` and `request.sessionId` from the Bearer token, or answers 401. */
export function requireUser(services) {
  return async (request, _response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await findSession(services, token));
    if (!session) {
      throw notSignedIn();
    }
    request.userId = session.userId;
    request.sessionId = session.sessionId;
    next();
  };
}

/** Lets a call with no token through. A token that is no longer good still gets 401. */
export function optionalUser(services) {
  const checkToken = requireUser(services);
  return (request, response, next) => (request.headers.authorization ? checkToken(request, response, next) : next());
}
