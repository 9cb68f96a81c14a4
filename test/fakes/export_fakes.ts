export function createExportFakes() {
  return {}
}
