export interface DeviceLocale {
  /** BCP 47 tag, such as `en-US`. */
  languageTag: string
  /** ISO 3166-1 code, such as `US`. */
  regionCode: string
  /** ISO 4217 code, such as `USD`. */
  currencyCode: string
  usesMetricSystem: boolean
  /** 0 for Sunday, as in `Date.getDay`. */
  firstWeekday: number
}
