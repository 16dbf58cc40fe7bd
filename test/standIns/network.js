import {createTestServer} from '../server/testServer.js';

const LOGIN_PAGE = '<html><body>Accept the terms to use the guest network</body></html>';

function toRequest({method, url, params, data, headers}) {
  const {pathname, searchParams} = new URL(url, 'https://api.example');
  const given = Object.entries(params ?? {}).filter(([, value]) => value !== undefined && value !== null);
  return {
    method: method.toUpperCase(),
    path: pathname,
    query: Object.fromEntries([...searchParams, ...new URLSearchParams(given)]),
    body: typeof data === 'string' && headers.getContentType(/json/) ? JSON.parse(data) : data,
    token: headers.get('Authorization')?.replace('Bearer ', ''),
  };
}

function openSocket(live) {
  const listening = [];
  const socket = {
    on(event, listener) {
      listening.push([event, listener]);
      live.on(event, listener);
      return socket;
    },
    disconnect: () => listening.forEach(([event, listener]) => live.off(event, listener)),
  };
  return socket;
}

/** One phone's way to an in-memory server. */
export function createTestNetwork(server = createTestServer()) {
  const listeners = new Set();

  async function reachServer(config) {
    const {status, data} = await server.handle(toRequest(config));
    return {status, data: JSON.stringify(data) ?? '', headers: {'x-penlight-api': '1'}};
  }

  const fail = () => Promise.reject(new Error('Network Error'));
  const connections = {
    online: reachServer,
    offline: fail,
    losingReplies: (config) => reachServer(config).then(fail),
    stalled: (config) => new Promise((resolve) => setTimeout(resolve, config.timeout)).then(fail),
    portal: async () => ({status: 200, data: LOGIN_PAGE, headers: {}}),
    portal401: async () => ({status: 401, data: LOGIN_PAGE, headers: {}}),
  };
  let connection = 'online';

  return {
    server,
    apiUrl: 'https://api.example',
    adapter: (config) => connections[connection](config),
    openSocket: () => openSocket(server.live),

    onConnected(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    /** Takes the name of one of the connections above. */
    setConnection(name) {
      connection = name;
      if (name === 'online') {
        [...listeners].forEach((listener) => listener());
      }
    },
  };
}
