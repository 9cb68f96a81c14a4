import { normalizeNumerals } from '../common/decimal'
import { toOptionalText } from '../common/text'

const ISO_MICROCHIP_PATTERN = /^\d{15}$/

/** Strips the separators from a 15-digit number. Other text is kept as typed. */
export function normalizeMicrochipNo(text: string): string | undefined {
  const digits = normalizeNumerals(text).replace(/[\s.*/\u2010-\u2015-]/g, '')
  return ISO_MICROCHIP_PATTERN.test(digits) ? digits : toOptionalText(text)
}

/** Groups a 15-digit number in threes, for reading aloud. */
export function formatMicrochipNo(microchipNo: string): string {
  if (!ISO_MICROCHIP_PATTERN.test(microchipNo)) return microchipNo
  return microchipNo.replace(/\d{3}(?=\d)/g, '$& ')
}
