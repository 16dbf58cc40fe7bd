import {useTranslation} from 'react-i18next';
import {Column} from '../components/Layout.js';
import {ActivityContext} from '../services/useActivity.js';
import {useServices} from '../services/useServices.js';
import {useRecord, useStores} from '../storage/useStores.js';
import {useIdleLock} from './useIdleLock.js';
import {LockContext} from './useLock.js';

const LOCK_ID = 'lock';

export function LockProvider({children}) {
  const {t} = useTranslation();
  const {deviceLock} = useServices();
  const {thisPhone} = useStores();
  const afterMinutes = useRecord('thisPhone', LOCK_ID)?.afterMinutes ?? null;
  const {isLocked, noteActivity, open} = useIdleLock(afterMinutes);

  async function unlock() {
    // Only someone who knew the passcode can have removed it, and she must not lose her sheets by doing so.
    const isHer = !(await deviceLock.isAvailable()) || (await deviceLock.unlock(t('lock.reason')));
    if (isHer) {
      open();
    }
    return isHer;
  }

  async function setAfterMinutes(minutes) {
    if (await unlock()) {
      await thisPhone.put({id: LOCK_ID, afterMinutes: minutes});
    }
  }

  // Hears every touch on its way down, and claims none.
  function hearTouch() {
    noteActivity();
    return false;
  }

  return (
    <LockContext value={{isLocked, unlock, afterMinutes, setAfterMinutes}}>
      <ActivityContext value={noteActivity}>
        <Column fill gap={0} onStartShouldSetResponderCapture={hearTouch}>
          {children}
        </Column>
      </ActivityContext>
    </LockContext>
  );
}
