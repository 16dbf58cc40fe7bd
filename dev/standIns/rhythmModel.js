/** The real analyser. With `?lowMemory` in its address, the preview acts like a phone that needs the server. */
export function createPreviewRhythmModel() {
  return {
    canRun: () => !new URLSearchParams(location.search).has('lowMemory'),
    analyze: (image, options) => require('../../src/rhythm/analyzeInSlices.js').analyzeInSlices(image, options),
  };
}
