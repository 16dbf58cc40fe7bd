import {createFakeBilling} from './fakeBilling.js';
import {browserSecrets, browserStorage} from './standIns/browserStorage.js';
import {TypedDatePicker} from './standIns/TypedDatePicker.js';

export function createPreviewServices() {
  const clock = {now: () => Date.now()};
  return {
    clock,
    storage: browserStorage,
    secrets: browserSecrets,
    billing: createFakeBilling({clock, storage: browserStorage}),
    DatePicker: TypedDatePicker,
  };
}
