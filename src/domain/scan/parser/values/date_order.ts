import type { CalendarDate } from '../../../calendar/calendar_date'
import type { ParsedField } from '../../parsed_scan'
import { createField, flagIf } from '../fields'
import type { Row } from '../layout/rows'
import { findSpans, type Span } from '../layout/span'
import { classifyText, compileTerms, type ClassificationRules } from '../vocabulary/term_pattern'
import { readDate, type DateOrder } from './date_readings'
import { DATE_PATTERN } from './value_patterns'

export interface DocumentDateOrder {
  order: DateOrder
  /** The dates with these separators are in `order`. For other dates it is only more likely. */
  settledSeparators: ReadonlySet<string>
  /** Whether the document has evidence for both orders. */
  isContradicted: boolean
}

const FORMAT_CAPTION_RULES: ClassificationRules<DateOrder> = [
  ['dayFirst', compileTerms('dd? mm? yy*, d m y, day month year, tt mm jj*, jj mm aa*, dd mm aa*')],
  ['dayFirst', compileTerms('gg mm aa*, dd mm jj*, dd mm rr*')],
  ['monthFirst', compileTerms('mm? dd? yy*, m d y, month day year, mo day yr, mo day year')],
]

const MONTH_FIRST_LOCALE = /^(en$|ja|ko|zh|hu)|-(US|PH|PR|GU)\b|^en-CA/

const YEAR_FIRST_CAPTION = compileTerms('yy mm dd, aa mm jj')
const BANK_CODE_LABEL = compileTerms('sort code, bsb')

/**
 * Only a format caption or a clearly read day above 12 settles the order; `locale` never does. A
 * date settles those with its own separator, because a sticker or a browser's footer has its own.
 */
export function findDateOrder(rows: readonly Row[], locale: string): DocumentDateOrder {
  const dateRows = rows.filter(({ foldedText }) => !BANK_CODE_LABEL.test(foldedText))
  const dates = findSpans(dateRows, DATE_PATTERN)
  const settlingDates = dates.filter((date) => isClearDate(date) && getForcedOrder(date).length > 0)
  const captionOrders = rows.flatMap(
    ({ foldedText }) => classifyText(foldedText.replace(/ \|/g, ''), FORMAT_CAPTION_RULES) ?? [],
  )
  const orders = new Set([
    ...captionOrders,
    ...[...settlingDates, ...dates].flatMap(getForcedOrder),
  ])
  const [order = MONTH_FIRST_LOCALE.test(locale) ? 'monthFirst' : 'dayFirst'] = orders

  const isContradicted =
    orders.size > 1 || rows.some(({ foldedText }) => YEAR_FIRST_CAPTION.test(foldedText))
  const settledDates = captionOrders.length > 0 ? dates : settlingDates
  const settledSeparators = new Set(isContradicted ? [] : settledDates.map(getSeparator))
  return { order, settledSeparators, isContradicted }
}

export function createDateField(
  span: Span,
  { order, settledSeparators, isContradicted }: DocumentDateOrder,
): ParsedField<CalendarDate> {
  const readings = readDate(span.foldedText)
  const value = readings[order]
  const otherValue = readings[order === 'dayFirst' ? 'monthFirst' : 'dayFirst']
  const field = createField(value ?? otherValue, span)

  const isSettled = settledSeparators.has(getSeparator(span))
  if (value && otherValue && value !== otherValue && !isSettled) {
    return { ...field, flagged: true, flagReason: 'ambiguousDate', readings: [value, otherValue] }
  }
  // A date that contradicts the order of another may have a misread digit.
  const isSuspect = readings.isCorrected || (isContradicted && value !== otherValue)
  return flagIf(isSuspect, field, 'unclearText')
}

function isClearDate({ isClear, foldedText }: Span): boolean {
  return isClear && !readDate(foldedText).isCorrected
}

function getForcedOrder({ foldedText }: Span): DateOrder[] {
  const { dayFirst, monthFirst } = readDate(foldedText)
  if (dayFirst && !monthFirst) return ['dayFirst']
  return monthFirst && !dayFirst ? ['monthFirst'] : []
}

function getSeparator({ foldedText }: Span): string {
  return /[/.-]/.exec(foldedText)?.[0] ?? ''
}
