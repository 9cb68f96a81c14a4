export type WalletPorts = object
