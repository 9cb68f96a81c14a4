import { getCalendars, getLocales, Weekday } from 'expo-localization'
import type { DeviceLocale } from '@/domain/common/locale'

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode, measurementSystem }] = getLocales()
  const [{ firstWeekday }] = getCalendars()
  return {
    languageTag,
    regionCode: regionCode ?? 'US',
    currencyCode: currencyCode ?? 'USD',
    // Vets in the United Kingdom, whose system is 'uk', weigh in kilograms.
    usesMetricSystem: measurementSystem !== 'us',
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  }
}
