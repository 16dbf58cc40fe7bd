// A reading can take 150 MB. A phone sold with 2 GB reports somewhat less than that, and passes.
const LEAST_MEMORY_BYTES = 1.5e9;

/** Each part loads on first use, so that launch doesn't wait for it. */
export function createRhythmModel() {
  return {
    canRun() {
      const {getTotalMemorySync, isLowRamDevice} = require('react-native-device-info');
      return !isLowRamDevice() && getTotalMemorySync() >= LEAST_MEMORY_BYTES;
    },
    analyze: (image, options) => require('../rhythm/analyzeInSlices.js').analyzeInSlices(image, options),
  };
}
