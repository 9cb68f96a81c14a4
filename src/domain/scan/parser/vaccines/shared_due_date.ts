import { sortDescending } from '../../../common/collections'
import { flagIf } from '../fields'
import { filterByRole, type LabelledDate } from '../labels/labelled_dates'
import { VACCINATION_WORD, VACCINE_TERM } from '../vocabulary/vaccines'
import type { Dose } from './doses'

/** Offers a document's one "Next vaccination due" date, flagged, to each of its latest doses. */
export function shareDueDate(
  doses: readonly Dose[],
  dates: readonly LabelledDate[],
): readonly Dose[] {
  const [dueDate, otherDueDate] = filterByRole(dates, 'due')
  if (!dueDate || otherDueDate || !isForAllVaccines(dueDate)) return doses

  const [latest] = sortDescending(doses, ({ givenOn }) => givenOn.value ?? '')
  const latestDoses = doses.filter(({ givenOn }) => givenOn.value === latest?.givenOn.value)
  if (latestDoses.every(({ expiresOn }) => expiresOn.source)) return doses

  const expiresOn = flagIf(true, dueDate.field, 'uncertainLabel')
  const takesDueDate = (dose: Dose): boolean =>
    latestDoses.includes(dose) && (dose.expiresOn.value ?? expiresOn.value) === expiresOn.value
  return doses.map((dose) => (takesDueDate(dose) ? { ...dose, expiresOn } : dose))
}

function isForAllVaccines({ position, labelText, span }: LabelledDate): boolean {
  const namesVaccine = VACCINE_TERM.test(`${labelText} ${span.row.foldedText}`)
  return position !== 'column' && VACCINATION_WORD.test(labelText) && !namesVaccine
}
