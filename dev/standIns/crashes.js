export function createPreviewCrashes() {
  return {
    onUncaught(listener) {
      const onError = (event) => listener(event.error);
      window.addEventListener('error', onError);
      return () => window.removeEventListener('error', onError);
    },
  };
}
