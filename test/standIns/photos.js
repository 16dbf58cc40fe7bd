export function createTestPhotos() {
  return {};
}
