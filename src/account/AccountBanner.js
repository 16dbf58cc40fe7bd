export function AccountBanner() {
  return null;
}
