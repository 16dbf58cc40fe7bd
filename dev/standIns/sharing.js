export function createPreviewSharing() {
  return {};
}
