export function createScanFakes() {
  return {}
}
