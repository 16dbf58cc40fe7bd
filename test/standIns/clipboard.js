export function createTestClipboard() {
  return {
    text: '',
    copy(text) {
      this.text = text;
    },
  };
}
