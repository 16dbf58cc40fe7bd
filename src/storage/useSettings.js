import {useRecord, useStores} from './useStores.js';

const SETTINGS_ID = 'profile';
const DEFAULTS = {role: null, weightUnit: 'kg', labUnits: 'conventional'};

export function useSettings() {
  return {...DEFAULTS, ...useRecord('profile', SETTINGS_ID)};
}

export function useSaveSettings() {
  const {profile} = useStores();
  return (changes) => profile.merge(SETTINGS_ID, changes);
}
