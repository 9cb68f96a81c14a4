import type { Species } from '../../../pets/pet'
import { findLabels } from '../labels/label_search'
import { findSpans, getTextBefore, type Span } from '../layout/span'
import type { ScanPage } from '../scan_document'
import { SPECIES_RULES } from '../vocabulary/documents'
import { SPECIES_LABEL } from '../vocabulary/field_labels'
import { compileTerms } from '../vocabulary/term_pattern'

const BUSINESS_WORD = compileTerms('clinic, hospital, center, centre, animal, vets?, rescue, club')

/** Returns the one species in the species field, or else the only one that the pages mention. */
export function findPrintedSpecies(pages: readonly ScanPage[]): Species | undefined {
  const mentions = pages.flatMap((page) =>
    SPECIES_RULES.flatMap(([species, pattern]) =>
      findSpans(page.rows, pattern).map((span) => ({ species, span, page })),
    ),
  )
  const labelledMentions = mentions.filter(({ span, page }) => hasSpeciesLabel(span, page))
  const candidates =
    labelledMentions.length > 0
      ? labelledMentions
      : mentions.filter(({ span }) => !BUSINESS_WORD.test(span.cell.foldedText))
  const [species, otherSpecies] = new Set(candidates.map((mention) => mention.species))
  return otherSpecies ? undefined : species
}

function hasSpeciesLabel(span: Span, page: ScanPage): boolean {
  return SPECIES_LABEL.test(getTextBefore(span) || (findLabels(span, page)[0]?.text ?? ''))
}
