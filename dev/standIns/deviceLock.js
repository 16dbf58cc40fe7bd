/** A face that is always recognised, until `services.deviceLock.recognises` is set to false. */
export function createFakeDeviceLock() {
  return {
    hasPasscode: true,
    recognises: true,
    async isAvailable() {
      return this.hasPasscode;
    },
    async unlock() {
      return this.recognises;
    },
  };
}
