export function createPreviewPasskeys() {
  return {};
}
