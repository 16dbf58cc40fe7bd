import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useServices} from '../services/useServices.js';
import {useApi, useBackgroundApi} from './useApi.js';
import {useSession} from './useSession.js';

/**
 * What a screen GETs from the server: {data, error, code, reload, refresh}. With neither data nor error, it is loading.
 * It loads again on each return to the screen. `reload` is for a tap, and `refresh` for a change that she didn't make.
 */
export function useServerData(path, {params, needsAccount = true} = {}) {
  const {network} = useServices();
  const api = useApi();
  const backgroundApi = useBackgroundApi();
  const {isSignedIn, userId} = useSession();
  const isLockedOut = needsAccount && !isSignedIn;
  const query = JSON.stringify({path, params, userId});
  const [answer, setAnswer] = useState({});
  const lastCall = useRef(null);

  const load = useCallback(
    async (through) => {
      if (isLockedOut) {
        return;
      }
      const call = {query};
      lastCall.current = call;
      const {data, error, code} = await through.get(path, JSON.parse(query).params);
      if (lastCall.current === call) {
        // What she was reading stays when a refresh fails.
        setAnswer((last) => ({query, error, code, data: error && last.query === query ? last.data : data}));
      }
    },
    [isLockedOut, path, query],
  );
  const refresh = useCallback(() => load(backgroundApi), [load, backgroundApi]);
  const reload = useCallback(() => {
    setAnswer((last) => ({query: last.query, data: last.data}));
    return load(api);
  }, [load, api]);

  useFocusEffect(
    useCallback(() => {
      // Only the first load is hers, or closing the Paywall would open it again.
      load(lastCall.current ? backgroundApi : api);
    }, [load, api, backgroundApi]),
  );

  const {data, error, code} = answer.query === query ? answer : {};
  const isOffline = error === 'api.offline';
  useEffect(() => (isOffline ? network.onConnected(refresh) : undefined), [isOffline, network, refresh]);

  return isLockedOut ? {error: 'api.signedOut', reload, refresh} : {data, error, code, reload, refresh};
}
