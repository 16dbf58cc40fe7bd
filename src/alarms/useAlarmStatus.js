import {create} from 'zustand';

/** How the phone's alarms stand. AlarmKeeper writes it, and hands in `refresh`, which checks them again. */
export const useAlarmStatus = create(() => ({
  permission: 'granted',
  setUntil: {dose: null, credential: null},
  alarms: [],
  isInUse: false,
  hasFailed: false,
  areDosesDamaged: false,
  areDosesUnread: false,
  refresh: async () => {},
}));
