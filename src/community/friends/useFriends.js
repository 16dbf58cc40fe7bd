import {useEffect} from 'react';
import {useBackgroundApi} from '../../api/useApi.js';
import {useServerData} from '../../api/useServerData.js';
import {useSession} from '../../api/useSession.js';
import {useOnForeground} from '../../services/useOnForeground.js';

export const LISTS = ['incoming', 'friends', 'outgoing'];

/** Her friends and requests, as `useServerData` gives them, kept current by the socket. */
export function useFriends() {
  const api = useBackgroundApi();
  const {isSignedIn} = useSession();
  const friends = useServerData('/friends');
  const {refresh} = friends;

  useEffect(() => (isSignedIn ? api.listen('friendsChanged', refresh) : undefined), [api, isSignedIn, refresh]);
  // A socket that died while the phone slept takes a while to be noticed.
  useOnForeground(refresh);

  return friends;
}
