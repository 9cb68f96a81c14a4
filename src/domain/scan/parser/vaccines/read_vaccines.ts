import type { ParsedField, ParsedVaccine } from '../../parsed_scan'
import { ABSENT_FIELD, createField, flagIf } from '../fields'
import { filterByRole } from '../labels/labelled_dates'
import type { Span } from '../layout/span'
import type { RecordContext } from '../record_context'
import type { ScanPage } from '../scan_document'
import { VACCINE_PRODUCT, VACCINE_TERM } from '../vocabulary/vaccines'
import { assignValues } from './assign_values'
import { checkDose } from './check_dose'
import { createDoses, type Dose } from './doses'
import { isDated, mergeDoses } from './merge_doses'
import { shareDueDate } from './shared_due_date'
import { findSubjects } from './subjects'

const MAX_COMBINED_NAME_LENGTH = 100

/** Returns one record for each dose and for each due-only row. */
export function readVaccines(pages: readonly ScanPage[], context: RecordContext): ParsedVaccine[] {
  const doses = pages.flatMap((page) =>
    assignValues(findSubjects(page, context.species), page).flatMap((entry) =>
      createDoses(entry, page, context),
    ),
  )
  const dates = pages.flatMap((page) => page.dates)
  const birthDate = filterByRole(dates, 'birth').find(({ field }) => !field.flagged)?.field.value
  const checkedDoses = mergeDoses(doses)
    .filter(isDated)
    .map((dose) => checkDose(dose, context.today, birthDate ?? null))
  return shareDueDate(checkedDoses, dates).map((dose) =>
    toVaccine(dose, dose.isDoubtful || context.isPatientUncertain),
  )
}

function toVaccine({ names, givenOn, expiresOn, lotNo }: Dose, isDoubtful: boolean): ParsedVaccine {
  return {
    name: flagIf(isDoubtful, createNameField(names), 'uncertainLabel'),
    givenOn: flagIf(isDoubtful, givenOn, 'uncertainLabel'),
    expiresOn: flagIf(isDoubtful, expiresOn, 'uncertainLabel'),
    lotNo: flagIf(isDoubtful, lotNo, 'uncertainLabel'),
  }
}

/** Returns the first name, or "Rabies (Imrab 3 TF)" when disease and product are printed apart. */
function createNameField(names: readonly Span[]): ParsedField<string> {
  const [first] = names
  if (!first) return ABSENT_FIELD
  const product = names.find(({ foldedText }) => VACCINE_PRODUCT.test(foldedText))
  const disease = names.find(({ foldedText }) => !VACCINE_PRODUCT.test(foldedText))
  if (!product || !disease) return createField(first.text, first)

  const combinedName = `${disease.text} (${product.text})`
  const namesDisease = VACCINE_TERM.test(product.foldedText.replace(VACCINE_PRODUCT, ''))
  const isRedundant =
    product.foldedText.includes(disease.foldedText) || (namesDisease && disease.row !== product.row)
  const isTooLong = combinedName.length > MAX_COMBINED_NAME_LENGTH
  return createField(isRedundant || isTooLong ? product.text : combinedName, product)
}
