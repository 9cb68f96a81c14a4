export function createSyncFakes() {
  return {}
}
