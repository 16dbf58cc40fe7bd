export function createPhotos() {
  return {};
}
