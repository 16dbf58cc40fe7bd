export function createNetwork() {
  return {};
}
