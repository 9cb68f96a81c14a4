import type { DevicePorts } from '@/ports/device/device_ports'
import type { WidgetPorts } from '@/ports/widget/widget_ports'
import type { BuildConfig } from '../build_config'

export const createWidgetAdapters: (
  device: DevicePorts,
  config: BuildConfig,
) => WidgetPorts = () => ({})
