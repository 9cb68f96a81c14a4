import type { DevicePorts } from './device/device_ports'

/** Everything outside the app. An entry point builds these and passes them to `App`. */
export type Ports = DevicePorts
