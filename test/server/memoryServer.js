import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';

class Reply {
  constructor(status, data) {
    this.status = status;
    this.data = data;
  }
}

/** What a route returns for any status but 200. */
export function reply(status, data) {
  return new Reply(status, data);
}

export function refuse(status, error = 'refused') {
  return reply(status, {error, message: `Refused: ${error}.`});
}

/** The `:params` of a request that fits a pattern such as 'GET /listings/:id', or null. */
function match(pattern, {method, path}) {
  const found = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(`${method} ${path}`);
  return found && {...found.groups};
}

/** Penlight's server, in memory. Several test phones can share one. */
export function createMemoryServer() {
  const routes = [];
  const users = new Map();
  const sessions = new Map();
  const requests = [];

  async function handle({token, ...call}) {
    const request = {...call, token, user: sessions.get(token)};
    requests.push(request);
    const route = routes.findLast(({pattern}) => match(pattern, request));
    if (!route) {
      return refuse(404, 'notFound');
    }
    if (!route.isOpen && !request.user) {
      return refuse(401, 'notSignedIn');
    }
    const answer = await route.handler({...request, params: match(route.pattern, request)});
    return answer instanceof Reply ? answer : reply(answer === undefined ? 204 : 200, answer);
  }

  return {
    handle,
    users,
    sessions,
    requests,
    requestsTo: (pattern) => requests.filter((request) => match(pattern, request)),
    /** Emit on this to reach every phone that is listening. */
    live: new EventEmitter(),

    /** The last route added for a pattern answers it. Returns a function that takes the route away again. */
    route(pattern, handler, {isOpen = false} = {}) {
      const route = {pattern, handler, isOpen};
      routes.push(route);
      return () => routes.splice(routes.indexOf(route), 1);
    },

    startSession(email) {
      const user = users.get(email) ?? {id: randomUUID(), email};
      const token = randomUUID();
      users.set(email, user);
      sessions.set(token, user);
      return {token, userId: user.id, email};
    },
  };
}
