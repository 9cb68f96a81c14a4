import { useStore } from 'zustand'
import type { DeviceSettings } from '@/domain/settings/device_settings'
import { useServices } from './app_context'

export function useDeviceSettings(): DeviceSettings {
  return useStore(useServices().settings)
}
