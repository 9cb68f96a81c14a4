import type { DevicePorts } from '@/ports/device/device_ports'
import type { WidgetPorts } from '@/ports/widget/widget_ports'
import type { BuildConfig } from '../build_config'
import { createPlatformWidget } from './platform_widget'
import { skipRepeatedWrites } from './repeated_writes'

export function createWidgetAdapters(device: DevicePorts, { scheme }: BuildConfig): WidgetPorts {
  const { widgetStore, widgetHost } = createPlatformWidget(device, scheme)
  return { widgetStore: skipRepeatedWrites(widgetStore, device.clock), widgetHost }
}
