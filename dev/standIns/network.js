export function createPreviewNetwork() {
  return {};
}
