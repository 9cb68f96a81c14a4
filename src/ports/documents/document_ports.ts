export type DocumentPorts = object
