import type { DevicePorts } from '@/ports/device/device_ports'
import type { WidgetPorts } from '@/ports/widget/widget_ports'

/** Implemented per platform, because expo-widgets and @expo/ui throw when Android imports them. */
export function createPlatformWidget(device: DevicePorts, scheme: string): WidgetPorts
