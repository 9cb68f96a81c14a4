export type SyncPorts = object
