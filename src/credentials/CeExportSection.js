export function CeExportSection() {
  return null;
}
