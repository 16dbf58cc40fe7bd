import {TurboModuleRegistry} from 'react-native';

export function createKeepAwake() {
  return {set: (isOn) => TurboModuleRegistry.getEnforcing('PenlightKeepAwake').setKeepAwake(isOn)};
}
