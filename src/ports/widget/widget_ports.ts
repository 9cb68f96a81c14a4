export type WidgetPorts = object
