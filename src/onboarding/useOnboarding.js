import {useServices} from '../services/useServices.js';
import {useSaveSettings} from '../storage/useSettings.js';
import {useRecord, useStores} from '../storage/useStores.js';

const ONBOARDING_ID = 'onboarding';

export function useIsOnboarded() {
  return Boolean(useRecord('thisPhone', ONBOARDING_ID));
}

/** `await finishOnboarding(role)` is true once her role and her acknowledgement are both saved. */
export function useFinishOnboarding() {
  const {clock} = useServices();
  const {thisPhone} = useStores();
  const saveSettings = useSaveSettings();
  // The role goes first, so that an app killed between the two never opens Home without one.
  return async (role) =>
    (await saveSettings({role})) && thisPhone.put({id: ONBOARDING_ID, acknowledgedAt: clock.now()});
}
