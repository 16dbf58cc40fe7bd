import {useFromClock} from '../services/useFromClock.js';
import {useRecords} from '../storage/useStores.js';
import {dateOf, isLicense, soonestFirst} from './expiry.js';

/** Her licenses and certifications, soonest to expire first. */
export function useCredentials() {
  return soonestFirst([...useRecords('licenses'), ...useRecords('certifications')]);
}

export function storedKindOf(credential) {
  return isLicense(credential) ? 'licenses' : 'certifications';
}

export function useToday() {
  return useFromClock(dateOf);
}
