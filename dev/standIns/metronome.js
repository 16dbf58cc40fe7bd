export function createPreviewMetronome() {
  return {};
}
