import { formatDecimal } from './decimal'

/** "12 kB", "4.2 MB" or "2 GB", in the decimal units that a phone's file manager shows. */
export function formatFileSize(byteCount: number, locale: string): string {
  const kilobytes = Math.ceil(byteCount / 1e3)
  if (kilobytes < 1000) return `${formatDecimal(kilobytes, locale)} kB`
  const megabytes = Math.round(byteCount / 1e5) / 10
  if (megabytes < 1000) return `${formatDecimal(megabytes, locale)} MB`
  return `${formatDecimal(byteCount / 1e9, locale)} GB`
}
