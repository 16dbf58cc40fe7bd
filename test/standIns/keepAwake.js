export function createTestKeepAwake() {
  return {};
}
