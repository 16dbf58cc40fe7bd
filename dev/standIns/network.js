// The preview's own web server passes this path on to the API.
const API_PATH = '/api';

export function createPreviewNetwork() {
  return {
    apiUrl: API_PATH,
    adapter: 'xhr',
    openSocket: (options) => require('socket.io-client').io({...options, path: `${API_PATH}/socket.io`}),

    onConnected(listener) {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
  };
}
