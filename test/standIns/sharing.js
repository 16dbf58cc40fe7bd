export function createTestSharing() {
  return {};
}
