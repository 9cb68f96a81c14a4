export function createDocumentFakes() {
  return {}
}
