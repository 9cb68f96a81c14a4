import { addDays, type CalendarDate } from '../calendar/calendar_date'
import { compareStrings, findMaximum, sortAscending } from '../common/collections'
import { memoizeByKey, memoizeByReference } from '../common/memoize'
import { findRefillDueDate } from '../medications/medication'
import type { Pet, Species } from '../pets/pet'
import { getLatestDoses } from '../vaccines/latest_doses'
import type { Vaccine } from '../vaccines/vaccine'
import { getLeadTimes, getLivingPets } from '../vault/household'
import { getPetRecords, type VaultIndex } from '../vault/vault_index'
import type { Visit } from '../visits/visit'
import type { CustomReminder } from './custom_reminder'
import { getNextOccurrence } from './recurrence'
import { getReminderId, type DueItem, type ReminderKey } from './reminder'
import type { ReminderCompletion } from './reminder_actions'

const EXAM_INTERVAL_DAYS = 365

/** Returns everything that is due for living pets and not marked done, in no particular order. */
export function getDueItems(index: VaultIndex, today: CalendarDate): DueItem[] {
  return getLivingPets(index)
    .flatMap((pet) => [
      ...getVaccineItems(index, pet),
      ...getRefillItems(index, pet.id, today),
      ...getExamItems(index, pet.id),
      ...getPetRecords(index, pet.id, 'customReminder').map((custom) =>
        toCustomItem(index, custom),
      ),
    ])
    .filter((item) => !findCompletion(index, item.petId, item))
}

/** A booster without an expiry is ignored here, so the earlier dose keeps its reminder. */
const getExpiringDosesBySpecies = memoizeByReference((vaccines: readonly Vaccine[]) =>
  memoizeByKey((species: Species) => getLatestDoses(vaccines.filter(hasExpiry), species)),
)

function hasExpiry(vaccine: Vaccine): vaccine is Vaccine & { expiresOn: CalendarDate } {
  return vaccine.expiresOn !== undefined
}

function getVaccineItems(index: VaultIndex, pet: Pet): DueItem[] {
  const getExpiringDoses = getExpiringDosesBySpecies(getPetRecords(index, pet.id, 'vaccine'))
  return getExpiringDoses(pet.species).map(({ vaccine, title }) => ({
    kind: 'vaccine',
    refId: vaccine.id,
    dueOn: vaccine.expiresOn,
    petId: pet.id,
    title,
    leadDays: getLeadTimes(index).vaccine,
  }))
}

function getRefillItems(index: VaultIndex, petId: string, today: CalendarDate): DueItem[] {
  const leadDays = getLeadTimes(index).refill
  return getPetRecords(index, petId, 'medication').flatMap((medication): DueItem[] => {
    const dueOn = findRefillDueDate(medication, today)
    if (!dueOn) return []
    const title = `${medication.name} refill`
    return [{ kind: 'refill', refId: medication.id, dueOn, petId, title, leadDays }]
  })
}

const findLatestExam = memoizeByReference((visits: readonly Visit[]) =>
  findMaximum(
    visits.filter((visit) => visit.isExam),
    (left, right) => compareStrings(left.date, right.date),
  ),
)

function getExamItems(index: VaultIndex, petId: string): DueItem[] {
  const latestExam = findLatestExam(getPetRecords(index, petId, 'visit'))
  if (!latestExam) return []

  const firstItem: DueItem = {
    kind: 'exam',
    refId: petId,
    dueOn: addDays(latestExam.date, EXAM_INTERVAL_DAYS),
    petId,
    title: 'Annual exam',
    leadDays: getLeadTimes(index).exam,
  }
  return [skipCompletedOccurrences(index, firstItem, getNextExamDate)]
}

function getNextExamDate({ dueOn, doneOn }: ReminderCompletion): CalendarDate {
  const nextDate = addDays(doneOn, EXAM_INTERVAL_DAYS)
  // Marking it done on the day of the last exam would otherwise produce the same due date again.
  return nextDate > dueOn ? nextDate : addDays(dueOn, EXAM_INTERVAL_DAYS)
}

function toCustomItem(index: VaultIndex, custom: CustomReminder): DueItem {
  const { id: refId, dueOn: firstDate, petId, title, leadDays, repeat } = custom
  const item: DueItem = { kind: 'custom', refId, dueOn: firstDate, petId, title, leadDays }
  if (!repeat) return item

  // The latest Done covers every earlier occurrence, also after an edit has moved their dates.
  const completions = getPetRecords(index, petId, 'reminderCompletion')
  const latestDoneOn = indexLatestDoneDates(completions).get(refId)
  const dueOn = latestDoneOn ? getNextOccurrence(firstDate, repeat, latestDoneOn) : firstDate
  return skipCompletedOccurrences(
    index,
    { ...item, dueOn, repeat: { ...repeat, firstDate } },
    (completion) => getNextOccurrence(firstDate, repeat, completion.dueOn),
  )
}

/** Maps each `refId` to its latest `doneOn`. */
const indexLatestDoneDates = memoizeByReference((completions: readonly ReminderCompletion[]) => {
  const oldestFirst = sortAscending(completions, ({ doneOn }) => doneOn)
  return new Map(oldestFirst.map(({ refId, doneOn }) => [refId, doneOn]))
})

/** Advances `item` to its first occurrence that is not marked done. */
function skipCompletedOccurrences(
  index: VaultIndex,
  item: DueItem,
  getNextDueDate: (completion: ReminderCompletion) => CalendarDate,
): DueItem {
  let occurrence = item
  let completion = findCompletion(index, item.petId, occurrence)
  while (completion) {
    occurrence = { ...item, dueOn: getNextDueDate(completion) }
    completion = findCompletion(index, item.petId, occurrence)
  }
  return occurrence
}

const indexCompletions = memoizeByReference(
  (completions: readonly ReminderCompletion[]) =>
    new Map(completions.map((completion) => [getReminderId(completion), completion])),
)

function findCompletion(
  index: VaultIndex,
  petId: string,
  key: ReminderKey,
): ReminderCompletion | undefined {
  return indexCompletions(getPetRecords(index, petId, 'reminderCompletion')).get(getReminderId(key))
}
