import {useNavigation} from '@react-navigation/native';
import {createContext, useContext, useMemo} from 'react';
import {withVerbs} from './api.js';

const SCREENS_BY_STATUS = {401: 'SignIn', 403: 'Paywall'};

export const ApiContext = createContext(null);

/** For calls that she didn't ask for. They never move her off her screen. */
export function useBackgroundApi() {
  return useContext(ApiContext);
}

/** For calls that she makes. A 401 opens Sign-in and a 403 the Paywall, unless she has moved on in the meantime. */
export function useApi() {
  const api = useBackgroundApi();
  const navigation = useNavigation();

  return useMemo(
    () =>
      withVerbs(async (options) => {
        const result = await api.request(options);
        if (result.status in SCREENS_BY_STATUS && navigation.isFocused()) {
          navigation.navigate(SCREENS_BY_STATUS[result.status]);
        }
        return result;
      }),
    [api, navigation],
  );
}
