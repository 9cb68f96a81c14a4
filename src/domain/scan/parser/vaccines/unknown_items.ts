import { findColumnHeader, findHeaderRow } from '../labels/column_header'
import { getOverlap } from '../layout/cell'
import type { Span } from '../layout/span'
import type { ScanPage } from '../scan_document'
import { AMOUNT_PATTERN, containsValue } from '../values/value_patterns'
import { FIELD_LABEL } from '../vocabulary/field_labels'
import { MANUFACTURER, VACCINATION_WORD } from '../vocabulary/vaccines'

interface KnownItems {
  vaccines: readonly Span[]
  services: readonly Span[]
}

const MAX_NEIGHBOR_ROW_DISTANCE = 3
/** Beside a charged vaccine, a line such as "Vaccination" is the fee for giving it. */
const FEE_WORDING = /^[a-z]+$|fee|admin|consult|exam|certifica/
const VACCINE_COLUMN =
  /^(?:(?:name|type) of )?(?:vaccin|immuni|impfstoff|vacuna)(?![a-z]*\W(?:date|by))/

/** Classifies a dated or charged item that no vocabulary has, so that it keeps its own dates. */
export function classifyUnknownItem(
  cell: Span,
  { vaccines, services }: KnownItems,
  page: ScanPage,
): 'vaccine' | 'other' | undefined {
  if (containsValue(cell.foldedText)) return undefined
  if (isCharged(cell) && VACCINATION_WORD.test(cell.foldedText)) {
    return FEE_WORDING.test(cell.foldedText) && vaccines.some(isCharged) ? 'other' : 'vaccine'
  }

  if (!hasTableDate(cell, page) || !canBeItemName(cell)) return undefined
  if (VACCINE_COLUMN.test(findColumnHeader(cell, page).join(' '))) return 'vaccine'
  const isNeighbor = (item: Span): boolean => areInSameColumn(item, cell, page)
  if (!vaccines.some(isNeighbor)) return undefined
  return services.some(isNeighbor) ? 'other' : 'vaccine'
}

function isCharged({ row }: Span): boolean {
  return AMOUNT_PATTERN.test(row.foldedText)
}

function hasTableDate({ row }: Span, { dates }: ScanPage): boolean {
  return dates.some(
    ({ span, position, role }) =>
      span.row === row && (position !== 'inline' || role === 'unlabelled'),
  )
}

function canBeItemName({ foldedText }: Span): boolean {
  const name = foldedText.replace(VACCINATION_WORD, '')
  return /[a-z]{3}/.test(name) && !FIELD_LABEL.test(name) && !MANUFACTURER.test(name)
}

function areInSameColumn(item: Span, cell: Span, page: ScanPage): boolean {
  return (
    Math.abs(item.row.index - cell.row.index) <= MAX_NEIGHBOR_ROW_DISTANCE &&
    getOverlap(item, cell) > 0 &&
    containsValue(item.row.foldedText) &&
    findHeaderRow(item, page) === findHeaderRow(cell, page)
  )
}
