export function createTestRhythmModel() {
  return {};
}
