import { addMonths, countDays, type CalendarDate } from '../../calendar/calendar_date'
import { groupBy } from '../../common/collections'
import type { Species } from '../../pets/pet'
import type { Vaccine } from '../../vaccines/vaccine'
import { getVaccineComponents } from '../../vaccines/vaccine_components'
import type { VaccineGap } from './pattern'

/** A booster that is this late, or less, is left to Reminders. */
const GRACE_DAYS = 30
/** A gap that has closed is reported for this long. */
const REPORTING_MONTHS = 12

/** `vaccines` must be oldest first. Returns the latest gap in the cover of each component. */
export function detectVaccineGaps(
  vaccines: readonly Vaccine[],
  species: Species,
  today: CalendarDate,
): VaccineGap[] {
  const componentDoses = vaccines.flatMap((dose) =>
    getVaccineComponents(dose.name, species).map((component) => ({ component, dose })),
  )
  const gaps = [...groupBy(componentDoses, ({ component }) => component)].flatMap(
    ([component, entries]) => {
      const doses = entries.map(({ dose }) => dose)
      const gap = findLatestGap(doses, today)
      return gap ? { ...gap, component } : []
    },
  )

  // The components of a combination vaccine lapse together, and are reported once.
  const groups = groupBy(gaps, (gap) => `${gap.expiredDose.id}:${gap.nextDose?.id}`)
  return [...groups.values()].flatMap((group): VaccineGap | [] => {
    if (!group[0]) return []
    const { expiredDose, expiredOn, nextDose, component } = group[0]
    const isWholeDose = group.length === getVaccineComponents(expiredDose.name, species).length
    return {
      kind: 'vaccineGap',
      subject: `${expiredDose.id}:${component}`,
      name: isWholeDose ? expiredDose.name : group.map((gap) => gap.component).join(' and '),
      expiredOn,
      renewedOn: nextDose?.givenOn,
      records: nextDose ? [expiredDose, nextDose] : [expiredDose],
    }
  })
}

interface CoverGap {
  expiredDose: Vaccine
  expiredOn: CalendarDate
  nextDose?: Vaccine
}

function findLatestGap(doses: readonly Vaccine[], today: CalendarDate): CoverGap | undefined {
  const reportingStartOn = addMonths(today, -REPORTING_MONTHS)
  let latestGap: CoverGap | undefined
  let cover: CoverGap | undefined
  for (const [index, dose] of doses.entries()) {
    // After a dose with no expiry, the end of the cover is unknown.
    if (!dose.expiresOn) continue
    if (!cover || dose.expiresOn > cover.expiredOn) {
      cover = { expiredDose: dose, expiredOn: dose.expiresOn }
    }
    const nextDose = doses[index + 1]
    const endOn = nextDose?.givenOn ?? today
    if (endOn >= reportingStartOn && countDays(cover.expiredOn, endOn) > GRACE_DAYS) {
      latestGap = { ...cover, nextDose }
    }
  }
  return latestGap
}
