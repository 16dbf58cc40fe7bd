export function createTestSharing() {
  const shared = [];
  const share = async (file) => shared.push(file);
  return {shared, shareText: share, sharePdf: share};
}
