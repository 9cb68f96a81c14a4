import type { OcrPage } from '../ocr_line'
import { findLabelDirection } from './labels/captions'
import type { FormLayout } from './labels/label_search'
import { findLabelledDates, type LabelledDate } from './labels/labelled_dates'
import { buildPageLayout } from './layout/page_layout'
import { isSentence } from './layout/sentences'
import { findSpans } from './layout/span'
import { findDateOrder } from './values/date_order'
import { ESTIMATE_TITLE } from './vocabulary/documents'

/** A page after the layout and label stages, which is what the record stages read. */
export interface ScanPage extends FormLayout {
  dates: readonly LabelledDate[]
  /** Whether the page prices work that has not been done. */
  isEstimate: boolean
}

export function analyzePages(ocrPages: readonly OcrPage[], locale: string): ScanPage[] {
  const layouts = ocrPages.map(buildPageLayout)
  const rows = layouts.flatMap((layout) => layout.rows)
  const dateOrder = findDateOrder(rows, locale)
  return layouts.map((layout) => {
    const form = { ...layout, labelDirection: findLabelDirection(layout) }
    const isEstimate = hasTitle([form], ESTIMATE_TITLE)
    return { ...form, dates: findLabelledDates(form, dateOrder), isEstimate }
  })
}

export function containsText(pages: readonly FormLayout[], pattern: RegExp): boolean {
  return pages.some(({ rows }) => rows.some(({ foldedText }) => pattern.test(foldedText)))
}

/** Whether `pattern` occurs outside sentences, so that "This is not an invoice" does not count. */
export function hasTitle(pages: readonly FormLayout[], pattern: RegExp): boolean {
  return pages.some(({ rows }) => findSpans(rows, pattern).some(({ cell }) => !isSentence(cell)))
}
