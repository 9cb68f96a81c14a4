export type ScanPorts = object
