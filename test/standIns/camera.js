export function createTestCamera() {
  return {};
}
