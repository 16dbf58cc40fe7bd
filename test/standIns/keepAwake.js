export function createTestKeepAwake() {
  return {
    isOn: false,
    set(isOn) {
      this.isOn = isOn;
    },
  };
}
