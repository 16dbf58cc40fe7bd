export function createLiveUpdates() {
  return {attach() {}, closeSession() {}, closeUser() {}, async close() {}};
}
