import {createClient} from './client.js';

/** The HTTP verbs on top of `request`. Each takes further axios options last. */
export function withVerbs(request) {
  return {
    request,
    get: (url, params, options) => request({method: 'get', url, params, ...options}),
    post: (url, data, options) => request({method: 'post', url, data, ...options}),
    put: (url, data, options) => request({method: 'put', url, data, ...options}),
    patch: (url, data, options) => request({method: 'patch', url, data, ...options}),
    delete: (url, options) => request({method: 'delete', url, ...options}),
  };
}

/** Calls to our server. They carry her token, unless given a `token` of their own, or null for none. */
export function createApi({network, session}) {
  const send = createClient(network);

  function sendWith(token, {headers, ...options}) {
    return send({...options, headers: {...headers, ...(token && {Authorization: `Bearer ${token}`})}});
  }

  async function sendAsHer(options) {
    const token = await session.getToken();
    const result = await sendWith(token, options);
    if (result.status === 401) {
      await session.expire(token);
    }
    return result;
  }

  function request({token, ...options}) {
    // A keychain that can't be read just now is no reason to sign her out.
    return token === undefined ? sendAsHer(options).catch(() => ({error: 'api.failed'})) : sendWith(token, options);
  }

  /** Calls back on a live event, and on each connection, since an event may have been missed. Returns a stop. */
  function listen(event, onEvent) {
    const socket = network.openSocket({
      // With no long-polling, copies of the server need no sticky sessions.
      transports: ['websocket'],
      auth: async (answer) => answer({token: await session.getToken().catch(() => null)}),
    });
    socket.on(event, onEvent).on('connect', onEvent);
    return () => {
      socket.disconnect();
    };
  }

  return {...withVerbs(request), listen};
}
