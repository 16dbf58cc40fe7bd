import {TurboModuleRegistry} from 'react-native';

function nativeMetronome() {
  return TurboModuleRegistry.getEnforcing('PenlightMetronome');
}

/** The beat is looped in native code, because JavaScript timers drift and stop when the phone locks. */
export function createMetronome() {
  return {
    start: (beatsPerMinute) => nativeMetronome().start(beatsPerMinute),
    stop: () => nativeMetronome().stop(),
  };
}
