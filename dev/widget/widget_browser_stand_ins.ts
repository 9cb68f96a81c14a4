import type { DevicePorts } from '@/ports/device/device_ports'
import type { WidgetPorts } from '@/ports/widget/widget_ports'
import type { StandIns } from '../panel/dev_controls'

export const createWidgetBrowserStandIns: (device: DevicePorts) => StandIns<WidgetPorts> = () => ({
  ports: {},
})
