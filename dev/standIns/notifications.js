export function createPreviewNotifications() {
  return {};
}
