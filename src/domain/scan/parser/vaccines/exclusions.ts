import { findColumnHeader } from '../labels/column_header'
import { isSentence } from '../layout/sentences'
import { getClause, getSection, getTextBefore, type Span } from '../layout/span'
import type { ScanPage } from '../scan_document'
import { DECLINED, LABORATORY_TEST, TEST_RESULT } from '../vocabulary/services'
import { VACCINATION_WORD } from '../vocabulary/vaccines'

const EMPTY_CHECK_BOX = /(?:[☐□]|\[ ?\]|\( ?\)) ?$/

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
  const { foldedText, cells } = name.row
  if (getSection(name) === 'excluded') return true
  if (DECLINED.test(foldedText) || TEST_RESULT.test(foldedText)) return true
  // A cell of one word can be the row's category, such as "Lab".
  return cells
    .filter((cell) => cell === name.cell || cell.words.length === 1)
    .some((cell) => LABORATORY_TEST.test(cell.foldedText))
}
