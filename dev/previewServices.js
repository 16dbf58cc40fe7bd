import {createFakeBilling} from './fakeBilling.js';
import {browserSecrets, browserStorage} from './standIns/browserStorage.js';
import {createPreviewCamera} from './standIns/camera.js';
import {createPreviewCrashes} from './standIns/crashes.js';
import {createFakeDeviceLock} from './standIns/deviceLock.js';
import {createPreviewKeepAwake} from './standIns/keepAwake.js';
import {createPreviewMetronome} from './standIns/metronome.js';
import {createPreviewNetwork} from './standIns/network.js';
import {createPreviewNotifications} from './standIns/notifications.js';
import {createPreviewPasskeys} from './standIns/passkeys.js';
import {createPreviewPhotos} from './standIns/photos.js';
import {createPreviewRhythmModel} from './standIns/rhythmModel.js';
import {createPreviewSharing} from './standIns/sharing.js';
import {TypedDatePicker} from './standIns/TypedDatePicker.js';

export function createPreviewServices() {
  const clock = {now: () => Date.now()};
  return {
    clock,
    storage: browserStorage,
    secrets: browserSecrets,
    billing: createFakeBilling({clock, storage: browserStorage}),
    network: createPreviewNetwork(),
    passkeys: createPreviewPasskeys(),
    notifications: createPreviewNotifications({clock}),
    sharing: createPreviewSharing(),
    metronome: createPreviewMetronome(),
    keepAwake: createPreviewKeepAwake(),
    camera: createPreviewCamera(),
    photos: createPreviewPhotos(),
    rhythmModel: createPreviewRhythmModel(),
    clipboard: {copy: (text) => navigator.clipboard.writeText(text)},
    crashes: createPreviewCrashes(),
    deviceLock: createFakeDeviceLock(),
    DatePicker: TypedDatePicker,
  };
}
