export function CredentialAlerts() {
  return null;
}
