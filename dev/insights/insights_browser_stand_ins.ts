import type { DevicePorts } from '@/ports/device/device_ports'
import type { InsightsPorts } from '@/ports/insights/insights_ports'
import type { StandIns } from '../panel/dev_controls'

export const createInsightsBrowserStandIns: (
  device: DevicePorts,
) => StandIns<InsightsPorts> = () => ({ ports: {} })
