import {createAdapter} from '@socket.io/postgres-adapter';
import {Server} from 'socket.io';
import {findSession} from '../auth/sessions.js';
import {createAdapterPool} from './adapterPool.js';

// A phone sends nothing but its token.
const MOST_MESSAGE_BYTES = 4096;

function requireSession(services, adapterPool) {
  return async (socket, next) => {
    const {token} = socket.handshake.auth;
    try {
      await adapterPool.settled();
      socket.data.session = typeof token === 'string' && (await findSession(services, token));
      next(socket.data.session ? undefined : new Error('notSignedIn'));
    } catch (error) {
      services.logger.error({error}, 'socket sign-in failed');
      // A phone gives up after a refusal, but tries again after a lost connection.
      socket.conn.close();
    }
  };
}

/** Tells a nurse's phones, on whichever copy of the server, to read her friends again. An event carries no data. */
export function createLiveUpdates(services) {
  const adapterPool = createAdapterPool(services, reconnectPhones);
  const errorHandler = (error) => services.logger.warn({error}, 'live update not sent');
  const io = new Server({
    adapter: createAdapter(adapterPool, {errorHandler}),
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MOST_MESSAGE_BYTES,
  });

  io.use(requireSession(services, adapterPool));
  io.on('connection', (socket) => {
    const {userId, sessionId} = socket.data.session;
    socket.join([`user:${userId}`, `session:${sessionId}`]);
  });

  // This copy missed any request or sign-out while it wasn't listening. Connecting again catches up on both.
  function reconnectPhones() {
    io.of('/').sockets.forEach((socket) => socket.conn.close());
  }

  async function close() {
    // An adapter that is closed while it connects keeps that connection for ever.
    await adapterPool.settled();
    await io.close();
  }

  return {
    attach: (httpServer) => io.attach(httpServer),
    friendsChanged: (userIds) => io.to(userIds.map((userId) => `user:${userId}`)).emit('friendsChanged'),
    closeSession: (sessionId) => io.in(`session:${sessionId}`).disconnectSockets(true),
    closeUser: (userId) => io.in(`user:${userId}`).disconnectSockets(true),
    close,
  };
}
