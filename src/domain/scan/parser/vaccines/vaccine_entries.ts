import type { LabelledDate } from '../labels/labelled_dates'
import { getOverlap } from '../layout/cell'
import { getSection, type Span } from '../layout/span'
import { containsValue } from '../values/value_patterns'
import { VACCINE_PRODUCT } from '../vocabulary/vaccines'
import type { LotNumber } from './lot_numbers'
import type { Subject } from './subjects'
import { shareFamily } from './vaccine_names'

/** One printing of a vaccine, with the values that belong to it. */
export interface VaccineEntry extends Subject {
  /** `span`, then the other names for the same dose, such as the product's. */
  names: Span[]
  dates: LabelledDate[]
  lots: LotNumber[]
}

/** Joins a disease and a product into one entry, when they are in one row or one wrapped cell. */
export function createEntries(subjects: readonly Subject[]): VaccineEntry[] {
  const entries: VaccineEntry[] = []
  for (const subject of subjects) {
    const entry = entries.find((other) => nameSameDose(other, subject))
    if (entry) {
      entry.names.push(subject.span)
      entry.families = [...new Set([...entry.families, ...subject.families])]
    } else {
      entries.push({ ...subject, names: [subject.span], dates: [], lots: [] })
    }
  }
  return entries
}

function nameSameDose(first: Subject, second: Subject): boolean {
  const areAdjacent = first.span.row === second.span.row || isWrappedLine(second.span, first.span)
  if (!areAdjacent || first.span.text === second.span.text) return false
  const subjects = [first, second]
  return (
    subjects.every(({ kind }) => kind === 'vaccine') &&
    !subjects.every(({ span }) => VACCINE_PRODUCT.test(span.foldedText)) &&
    getSection(first.span) === getSection(second.span) &&
    canBeSameVaccine(first, second)
  )
}

function isWrappedLine({ row, cell }: Span, upper: Span): boolean {
  const isBelow = row.index === upper.row.index + 1 && getOverlap(cell, upper.cell) > 0
  return isBelow && upper.row.cells.length > 1 && !containsValue(row.foldedText)
}

export function canBeSameVaccine(first: Subject, second: Subject): boolean {
  const isProductLine = ({ families, isDoubtful }: Subject): boolean =>
    families.length === 0 && !isDoubtful
  return shareFamily(first, second) || isProductLine(first) || isProductLine(second)
}
