/** `beatsPerMinute` is null while it is silent. */
export function createTestMetronome() {
  return {
    beatsPerMinute: null,
    start(beatsPerMinute) {
      this.beatsPerMinute = beatsPerMinute;
    },
    stop() {
      this.beatsPerMinute = null;
    },
  };
}
