import {useRecord} from '../storage/useStores.js';
import {SESSION_ID} from './session.js';

/** `isExpired` means that the server no longer takes her token. Her `email` and `userId` are then still known. */
export function useSession() {
  const {userId, email, isExpired = false} = useRecord('thisPhone', SESSION_ID) ?? {};
  return {isSignedIn: Boolean(userId) && !isExpired, isExpired, userId, email};
}
