export type ExportPorts = object
