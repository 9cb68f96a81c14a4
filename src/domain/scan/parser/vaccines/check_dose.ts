import { countDays, type CalendarDate } from '../../../calendar/calendar_date'
import { confirmLabel, flagIf } from '../fields'
import { classifyInterval } from './booster_interval'
import type { Dose } from './doses'

const MAX_DOSE_AGE_DAYS = 20 * 365
const MAX_DAYS_UNTIL_DUE = 3 * 365 + 31

/** Tests the dates of `dose` against each other, `today` and the printed `birthDate`. */
export function checkDose(dose: Dose, today: CalendarDate, birthDate: CalendarDate | null): Dose {
  const interval = classifyInterval(dose.givenOn, dose.expiresOn)
  const checkDate = (field: Dose['givenOn'], maxDaysAhead: number): Dose['givenOn'] => {
    if (!field.value) return field
    const daysAhead = countDays(today, field.value)
    const isImplausible =
      interval === 'unusual' ||
      daysAhead > maxDaysAhead ||
      daysAhead < -MAX_DOSE_AGE_DAYS ||
      field.value <= (birthDate ?? '')
    // Two past dates a year apart can also be two doses.
    const mayBeNextDose = field === dose.expiresOn && daysAhead <= 0
    const checkedField = interval === 'exact' && !mayBeNextDose ? confirmLabel(field) : field
    return flagIf(isImplausible, checkedField, 'implausibleValue')
  }
  const givenOn = checkDate(dose.givenOn, 0)
  const dueOn = checkDate(dose.expiresOn, MAX_DAYS_UNTIL_DUE)
  const expiresOn = flagIf(dose.isExpiryDoubtful, dueOn, 'uncertainLabel')

  // Without one reliable value, the record itself may be a misreading.
  const hasOwnDate = givenOn.flagReason !== 'uncertainLabel'
  const values = hasOwnDate ? [givenOn, expiresOn, dose.lotNo] : [expiresOn]
  const isSupported = interval === 'exact' || values.some(({ value, flagged }) => value && !flagged)
  const isDoubtful = dose.isDoubtful || !isSupported || dose.families.length === 0
  return { ...dose, givenOn, expiresOn, isDoubtful }
}
