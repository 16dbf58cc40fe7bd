export function createPreviewKeepAwake() {
  return {};
}
