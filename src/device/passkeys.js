export function createPasskeys() {
  return {};
}
