export function HealthTopic() {
  return null;
}
