export function createTestCrashes() {
  let onError = null;
  return {
    onUncaught(listener) {
      onError = listener;
      return () => {
        onError = null;
      };
    },
    throwUncaught: (error) => onError(error),
  };
}
