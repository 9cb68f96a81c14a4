export function createWalletFakes() {
  return {}
}
