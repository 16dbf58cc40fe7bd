export function createTestPasskeys() {
  return {};
}
