export function createPreviewRhythmModel() {
  return {};
}
