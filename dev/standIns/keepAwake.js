export function createPreviewKeepAwake() {
  let request = null;
  return {
    set(isOn) {
      request?.then((lock) => lock?.release());
      // A hidden or headless browser refuses the lock.
      request = isOn ? navigator.wakeLock?.request('screen').catch(() => null) : null;
    },
  };
}
