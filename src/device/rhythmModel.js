export function createRhythmModel() {
  return {};
}
