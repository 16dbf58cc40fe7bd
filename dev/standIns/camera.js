export function createPreviewCamera() {
  return {};
}
