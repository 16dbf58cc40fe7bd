export function createPreviewPhotos() {
  return {};
}
