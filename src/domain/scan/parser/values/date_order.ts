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
  /** False when `order` is only the more likely one. */
  isSettled: boolean
  /** Whether the document has evidence for both orders. */
  isContradicted: boolean
}

const FORMAT_CAPTION_RULES: ClassificationRules<DateOrder> = [
  ['dayFirst', compileTerms('dd? mm? yy*, d m y, day month year, tt mm jj*, jj mm aa*, dd mm aa*')],
  ['dayFirst', compileTerms('gg mm aa*, dd mm jj*, dd mm rr*')],
  ['monthFirst', compileTerms('mm? dd? yy*, m d y, month day year, mo day yr, mo day year')],
]

const MONTH_FIRST_LOCALE = /^(en$|ja|ko|zh|hu)|-(US|PH|PR|GU)\b|^en-CA/

/** Only a clearly read day above 12 or a format caption settles the order. `locale` never does. */
export function findDateOrder(rows: readonly Row[], locale: string): DocumentDateOrder {
  const dates = findSpans(rows, DATE_PATTERN)
  const captionOrders = rows.flatMap(
    ({ foldedText }) => classifyText(foldedText.replace(/ \|/g, ''), FORMAT_CAPTION_RULES) ?? [],
  )
  const orders = new Set([...captionOrders, ...dates.flatMap(getForcedOrder)])
  const clearOrders = [...captionOrders, ...dates.filter(isClearDate).flatMap(getForcedOrder)]

  const localeOrder = MONTH_FIRST_LOCALE.test(locale) ? 'monthFirst' : 'dayFirst'
  const [order = localeOrder, otherOrder] = clearOrders.length > 0 ? new Set(clearOrders) : orders
  return {
    order: otherOrder ? localeOrder : order,
    isSettled: orders.size === 1 && clearOrders.length > 0,
    isContradicted: orders.size > 1,
  }
}

export function createDateField(
  span: Span,
  { order, isSettled, isContradicted }: DocumentDateOrder,
): ParsedField<CalendarDate> {
  const readings = readDate(span.foldedText)
  const value = readings[order]
  const otherValue = readings[order === 'dayFirst' ? 'monthFirst' : 'dayFirst']
  const field = createField(value ?? otherValue, span)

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
