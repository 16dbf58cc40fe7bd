import {useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import {useAccount} from '../account/useAccount.js';
import {useRecord, useStores} from '../storage/useStores.js';
import {PROGRESS_ID} from './exchange.js';

const SWITCH_ID = 'syncSwitch';

/** [isOn, setIsOn], for this phone only. */
export function useSyncSwitch() {
  const {thisPhone} = useStores();
  const isOn = useRecord('thisPhone', SWITCH_ID)?.isOn ?? true;
  return [isOn, (turnedOn) => thisPhone.put({id: SWITCH_ID, isOn: turnedOn})];
}

export function useSyncStatus() {
  const {sync} = useAccount();
  const {syncedAt, hasSkipped} = useRecord('sync', PROGRESS_ID) ?? {};
  const unsentCount = useSyncExternalStore(sync.onRecordsChanged, sync.countUnsent);
  return {...useStore(sync.status), syncedAt, hasSkipped, unsentCount};
}
