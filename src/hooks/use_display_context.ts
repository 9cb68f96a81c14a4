import { useMemo } from 'react'
import { useStore } from 'zustand'
import type { DisplayContext } from '@/domain/common/display_context'
import { getWeightUnit } from '@/domain/settings/device_settings'
import { usePorts, useServices } from './app_context'
import { useDeviceSettings } from './use_device_settings'

export function useDisplayContext(): DisplayContext {
  const { locale } = usePorts()
  const today = useStore(useServices().calendar.store)
  const weightUnit = getWeightUnit(useDeviceSettings(), locale)
  return useMemo(
    () => ({ today, weightUnit, locale: locale.languageTag, regionCode: locale.regionCode }),
    [today, weightUnit, locale],
  )
}
