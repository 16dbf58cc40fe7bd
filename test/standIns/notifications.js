export function createTestNotifications() {
  return {};
}
