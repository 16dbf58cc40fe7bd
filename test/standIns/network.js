export function createTestNetwork() {
  return {};
}
