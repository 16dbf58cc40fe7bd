import {TurboModuleRegistry} from 'react-native';

function nativeLock() {
  return TurboModuleRegistry.getEnforcing('PenlightDeviceLock');
}

/** The phone's own biometrics or passcode. */
export function createDeviceLock() {
  return {
    isAvailable: () => nativeLock().isAvailable(),
    /** Resolves to false if she cancels or isn't recognised. */
    unlock: (reason) => nativeLock().unlock(reason),
  };
}
