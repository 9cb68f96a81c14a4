import type { DevicePorts } from '@/ports/device/device_ports'
import type { InsightsPorts } from '@/ports/insights/insights_ports'
import type { BuildConfig } from '../build_config'

export const createInsightsAdapters: (
  device: DevicePorts,
  config: BuildConfig,
) => InsightsPorts = () => ({})
