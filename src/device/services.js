import Clipboard from '@react-native-clipboard/clipboard';
import {storeBilling} from '../billing/storeBilling.js';
import {createCamera} from './camera.js';
import {createCrashes} from './crashes.js';
import {DatePicker} from './DatePicker.js';
import {createDeviceLock} from './deviceLock.js';
import {createKeepAwake} from './keepAwake.js';
import {keychainSecrets} from './keychainSecrets.js';
import {createMetronome} from './metronome.js';
import {createNetwork} from './network.js';
import {createNotifications} from './notifications.js';
import {createPasskeys} from './passkeys.js';
import {createPhotos} from './photos.js';
import {createRhythmModel} from './rhythmModel.js';
import {createSharing} from './sharing.js';
import {createStorage} from './storage.js';

export function createDeviceServices() {
  return {
    clock: {now: () => Date.now()},
    storage: createStorage(),
    secrets: keychainSecrets,
    billing: storeBilling,
    network: createNetwork(),
    passkeys: createPasskeys(),
    notifications: createNotifications(),
    sharing: createSharing(),
    metronome: createMetronome(),
    keepAwake: createKeepAwake(),
    camera: createCamera(),
    photos: createPhotos(),
    rhythmModel: createRhythmModel(),
    clipboard: {copy: (text) => Clipboard.setString(text)},
    crashes: createCrashes(),
    deviceLock: createDeviceLock(),
    DatePicker,
  };
}
