import type { OcrPage } from '../ocr_line'
import { findLabelDirection } from './labels/captions'
import type { FormLayout } from './labels/label_search'
import { findLabelledDates, type LabelledDate } from './labels/labelled_dates'
import { buildPageLayout } from './layout/page_layout'
import { isSentence } from './layout/sentences'
import { findSpans } from './layout/span'
import { findDateOrder } from './values/date_order'
import { AMOUNT_PATTERN } from './values/value_patterns'
import { ESTIMATE_TITLE, VISIT_DOCUMENT } from './vocabulary/documents'
import { unionPatterns } from './vocabulary/term_pattern'

/** A page after the layout and label stages, which is what the record stages read. */
export interface ScanPage extends FormLayout {
  dates: readonly LabelledDate[]
  hasPrices: boolean
  /** Whether the page prices work that has not been done. */
  isEstimate: boolean
}

const DOCUMENT_TITLE = unionPatterns(ESTIMATE_TITLE, VISIT_DOCUMENT)

export function analyzePages(ocrPages: readonly OcrPage[], locale: string): ScanPage[] {
  const layouts = ocrPages.map(buildPageLayout)
  const rows = layouts.flatMap((layout) => layout.rows)
  const dateOrder = findDateOrder(rows, locale)
  return layouts.map((layout) => {
    const form = { ...layout, labelDirection: findLabelDirection(layout) }
    const dates = findLabelledDates(form, dateOrder)
    const hasPrices = containsText([form], AMOUNT_PATTERN)
    return { ...form, dates, hasPrices, isEstimate: hasPrices && hasEstimateTitle(form) }
  })
}

/** The first title decides: a visit summary can quote an estimate, and an estimate an invoice. */
function hasEstimateTitle({ rows }: FormLayout): boolean {
  const title = findSpans(rows, DOCUMENT_TITLE).find(({ cell }) => !isSentence(cell))
  return ESTIMATE_TITLE.test(title?.cell.foldedText ?? '')
}

export function containsText(pages: readonly FormLayout[], pattern: RegExp): boolean {
  return pages.some(({ rows }) => rows.some(({ foldedText }) => pattern.test(foldedText)))
}

/** Whether `pattern` occurs outside sentences, so that "This is not an invoice" does not count. */
export function hasTitle(pages: readonly FormLayout[], pattern: RegExp): boolean {
  return pages.some(({ rows }) => findSpans(rows, pattern).some(({ cell }) => !isSentence(cell)))
}
