export function createKeepAwake() {
  return {};
}
