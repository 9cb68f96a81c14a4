import { memoizeByReference } from '../../../common/memoize'
import { findColumnHeader } from '../labels/column_header'
import { isSentence } from '../layout/sentences'
import { getClause, getSection, getTextBefore, type Span } from '../layout/span'
import type { ScanPage } from '../scan_document'
import { containsValue } from '../values/value_patterns'
import { GIVEN_WORD } from '../vocabulary/date_labels'
import { DOSE_WORDING, hasOnlyWording } from '../vocabulary/expected_wording'
import { DECLINED, LABORATORY_TEST, TEST_RESULT } from '../vocabulary/services'
import { unionPatterns } from '../vocabulary/term_pattern'
import { VACCINATION_WORD, VACCINE_PRODUCT } from '../vocabulary/vaccines'

const TOPIC = unionPatterns(VACCINATION_WORD, LABORATORY_TEST)
const EMPTY_CHECK_BOX = /(?:[☐□]|\[ ?\]|\( ?\)) ?$/

/** The titles and headers that say whether the diseases below them are vaccines or tests. */
const listTopicRows = memoizeByReference(({ rows }: ScanPage) =>
  rows.filter(({ foldedText }) => TOPIC.test(foldedText) && !containsValue(foldedText)),
)

export function isDeclined(name: Span, isAloneInRow: boolean, page: ScanPage): boolean {
  // In a row with several vaccines or doses, a status describes only its own part.
  const dateCount = page.dates.filter(({ span }) => span.row === name.row).length
  const isOneItem = isAloneInRow && dateCount < 2 && !isSentence(name.cell)
  const statusText = isOneItem ? name.row.foldedText : getClause(name)
  return DECLINED.test(statusText) || EMPTY_CHECK_BOX.test(getTextBefore(name))
}

/** Whether `name` is the disease that a test looks for, as in "Parvo antigen test". */
export function isLaboratoryTest(name: Span, isAloneInRow: boolean, page: ScanPage): boolean {
  const clause = getClause(name)
  if (VACCINATION_WORD.test(clause)) return false
  if (LABORATORY_TEST.test(clause)) return true

  const header = findColumnHeader(name, page).join(' ')
  const hasResult = TEST_RESULT.test(isAloneInRow ? name.row.foldedText : clause)
  return (hasResult || LABORATORY_TEST.test(header)) && !VACCINATION_WORD.test(header)
}

/** Whether a refusal or a test is printed near `name`, and may or may not refer to it. */
export function isNearExclusion(name: Span): boolean {
  return (
    getSection(name) === 'excluded' ||
    [DECLINED, LABORATORY_TEST, TEST_RESULT].some((pattern) => pattern.test(name.row.foldedText))
  )
}

/** A disease among unexpected words, as in "Lyme C6 quant", can be a test or a diagnosis. */
export function identifiesVaccine({ cell, row }: Span, page: ScanPage): boolean {
  const { foldedText } = cell
  const keyword = isSentence(cell) ? GIVEN_WORD : VACCINATION_WORD
  if (keyword.test(foldedText) || VACCINE_PRODUCT.test(foldedText)) return true
  const title = listTopicRows(page)
    .filter(({ index }) => index < row.index)
    .pop()
  return hasOnlyWording(foldedText, DOSE_WORDING) && !LABORATORY_TEST.test(title?.foldedText ?? '')
}
