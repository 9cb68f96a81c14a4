import type { CalendarDate } from '../../../calendar/calendar_date'
import type { ParsedField } from '../../parsed_scan'
import { flagIf } from '../fields'
import { findSpans, getSection, getTextAfter, type Span } from '../layout/span'
import { createDateField, type DocumentDateOrder } from '../values/date_order'
import { DATE_PATTERN } from '../values/value_patterns'
import { DATE_ROLE_RULES, EQUIVOCAL_WORDS, type DateRole } from '../vocabulary/date_labels'
import { classifyText, findMatches } from '../vocabulary/term_pattern'
import { findLabels, type FormLayout, type Label } from './label_search'

interface DateLabel {
  role: DateRole
  labelText: string
  position: Label['position'] | 'inline' | 'section'
  isUncertain: boolean
}

export interface LabelledDate extends Omit<DateLabel, 'isUncertain'> {
  span: Span
  field: ParsedField<CalendarDate>
}

const NO_LABEL: DateLabel = {
  role: 'unlabelled',
  labelText: '',
  position: 'inline',
  isUncertain: false,
}

/** A number, such as a lot, ends the label of the previous value. */
const LABEL_SEPARATOR = /[,;] | (?:and|but|which) |\d{3,}/

export function findLabelledDates(page: FormLayout, order: DocumentDateOrder): LabelledDate[] {
  const dates: LabelledDate[] = []
  for (const span of findSpans(page.rows, DATE_PATTERN)) {
    const lastDate = dates[dates.length - 1]
    const previous = lastDate?.span.cell === span.cell ? lastDate : undefined
    const { isUncertain, ...label } = findDateLabel(span, previous, page)
    const field = flagIf(isUncertain, createDateField(span, order), 'uncertainLabel')
    dates.push({ ...label, span, field })
  }
  return dates
}

export function filterByRole<Dated extends Pick<LabelledDate, 'role'>>(
  dates: readonly Dated[],
  ...roles: DateRole[]
): Dated[] {
  return dates.filter(({ role }) => roles.includes(role))
}

/** `previous` is the preceding date in the same cell. */
function findDateLabel(
  span: Span,
  previous: LabelledDate | undefined,
  page: FormLayout,
): DateLabel {
  const textBefore = span.cell.foldedText.slice(previous?.span.end ?? 0, span.start)
  const inlineLabels = readInlineLabels(textBefore)
  const outerLabels = findLabels(span, page).flatMap(readOuterLabel)
  const [label = NO_LABEL] = [
    ...inlineLabels,
    ...inheritLabel(previous),
    ...outerLabels,
    ...readTrailingLabel(span),
  ]
  const isOpen = label.role === 'generic' || label === NO_LABEL
  if (isOpen && getSection(span) === 'due' && !hasOtherDate(span)) {
    return { ...label, role: 'due', position: 'section' }
  }
  const roles = [label, ...outerLabels].map(({ role }) => role)
  const hasRivalLabel =
    label.position !== 'inline' && roles.includes('given') && roles.includes('due')
  return { ...label, isUncertain: label.isUncertain || hasRivalLabel || isEquivocal(label) }
}

/** Finds wording such as "overdue booster given on" or "3 refills by". */
function isEquivocal({ role, labelText }: DateLabel): boolean {
  return EQUIVOCAL_WORDS[role]?.test(labelText) ?? false
}

/** Returns a label for each clause of `text` that has one, the nearest to the date first. */
function readInlineLabels(text: string): DateLabel[] {
  const clauses = text.split(LABEL_SEPARATOR).reverse()
  return clauses.flatMap((labelText, index) => {
    const role = classifyText(labelText, DATE_ROLE_RULES)
    return role ? [{ role, labelText, position: 'inline', isUncertain: index > 0 }] : []
  })
}

/** In "Due: Rabies 4 May 2027, DHPP 9 June 2027", the second date shares the label of the first. */
function inheritLabel(previous: LabelledDate | undefined): DateLabel[] {
  if (previous?.position !== 'inline' || !['given', 'due'].includes(previous.role)) return []
  const { role, labelText, position } = previous
  return [{ role, labelText, position, isUncertain: true }]
}

function readOuterLabel({ text, position }: Label): DateLabel[] {
  const role = classifyText(text, DATE_ROLE_RULES)
  if (!role) return []
  // A header such as "Date given / Valid until" leaves the roles to the order of the dates.
  const roles = text.split(/[\n/]/).map((part) => classifyText(part, DATE_ROLE_RULES))
  const isShared = roles.includes('given') && roles.indexOf('given') < roles.indexOf('due')
  return [{ role: isShared ? 'unlabelled' : role, labelText: text, position, isUncertain: false }]
}

/** Reads the label in "4 May 2027 (due)". */
function readTrailingLabel(span: Span): DateLabel[] {
  const labelText = /^ \([a-z ]+\)/.exec(getTextAfter(span))?.[0] ?? ''
  return readInlineLabels(labelText)
}

/** A reminder list can print the last dose beside the due date. */
function hasOtherDate({ row }: Span): boolean {
  const dateCount = findMatches(row.foldedText, DATE_PATTERN).length
  const itemCount = row.foldedText
    .split(DATE_PATTERN)
    .filter((text) => /[a-z]{2}/.test(text)).length
  return row.headings.length === 1 && dateCount > Math.max(itemCount, 1)
}
