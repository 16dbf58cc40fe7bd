import NetInfo from '@react-native-community/netinfo';
import appConfig from '../../app.json' with {type: 'json'};

export function createNetwork(apiUrl = appConfig.apiUrl) {
  // Left alone, NetInfo on iOS polls Google. Configuring it drops its listeners, so this comes before any.
  NetInfo.configure({reachabilityUrl: `${apiUrl}/ping`});

  return {
    apiUrl,
    adapter: 'xhr',
    openSocket: (options) => require('socket.io-client').io(apiUrl, options),

    /** A hint that a call is worth another try. Returns a function that stops listening. */
    onConnected: (listener) =>
      NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
        if (isConnected && isInternetReachable !== false) {
          listener();
        }
      }),
  };
}
