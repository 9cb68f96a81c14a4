import { toTimestamp } from '@/domain/calendar/calendar_date'
import { deriveReminders } from '@/domain/reminders/reminder_derivation'
import { EMPTY_REMINDER_LOG } from '@/domain/reminders/reminder_log'
import { describeWidget } from '@/domain/widget/widget_content'
import { createWidgetSnapshot } from '@/domain/widget/widget_snapshot'
import { TODAY } from '../fakes/device_fakes'
import {
  buildCat,
  buildCustomReminder,
  buildIndex,
  buildMedication,
  buildPet,
  buildVaccine,
} from './builders'

const LONG_PET_NAME = 'Biscuit Bartholomew Featherstonehaugh II'
const LONG_TITLE = 'Flea \\ tick <b>${dose}</b> `もち` & "worms"'

export const URLS = {
  pets: 'tailkeep://pets',
  reminders: 'tailkeep://reminders',
  emergency: 'tailkeep://emergency',
  vaccine: 'tailkeep://reminder?id=vaccine%3Abordetella%3A2027-01-06',
  refill: 'tailkeep://reminder?id=refill%3Athyroid%3A2027-01-13',
  custom: 'tailkeep://reminder?id=custom%3Aflea%3A2027-03-18',
}

const vaccine = buildVaccine({ id: 'bordetella', name: 'Bordetella', expiresOn: '2027-01-06' })
const medication = buildMedication({
  id: 'thyroid',
  petId: 'moss',
  name: 'Thyroid',
  refillOn: '2027-01-13',
})
const custom = buildCustomReminder({ id: 'flea', dueOn: '2027-03-18' })

const vaccineRow = {
  title: 'Bordetella',
  petName: 'Biscuit',
  dueLabel: '3 days overdue',
  shortDueLabel: 'Overdue',
  url: URLS.vaccine,
}
const refillRow = {
  title: 'Thyroid refill',
  petName: 'Moss',
  dueLabel: 'In 4 days',
  shortDueLabel: 'In 4 days',
  url: URLS.refill,
}
const customRow = {
  title: 'Flea and tick',
  petName: 'Biscuit',
  dueLabel: 'Mar 18',
  shortDueLabel: 'Mar 18',
  url: URLS.custom,
}

export function buildSnapshot(records, today = TODAY) {
  const index = buildIndex(records)
  const now = toTimestamp({ date: today, hour: 12 })
  return createWidgetSnapshot(index, deriveReminders(index, EMPTY_REMINDER_LOG, now).reminders)
}

/** Returns the snapshot of one pet with a custom reminder on each of `dueDates`. */
export function buildSnapshotDueOn(...dueDates) {
  return buildSnapshot([buildPet(), ...dueDates.map((dueOn) => buildCustomReminder({ dueOn }))])
}

export function describeWidgetOn(snapshot, today = TODAY) {
  return describeWidget(snapshot, { today, locale: 'en-US' })
}

export const FULL_SNAPSHOT = buildSnapshot([buildPet(), buildCat(), custom, medication, vaccine])

/** Each state with items, and the rows that it is expected to show. */
export const LIST_STATES = [
  { name: 'one item', snapshot: buildSnapshot([buildPet(), vaccine]), rows: [vaccineRow] },
  {
    name: 'two items',
    snapshot: buildSnapshot([buildPet(), vaccine, custom]),
    rows: [vaccineRow, customRow],
  },
  { name: 'three items', snapshot: FULL_SNAPSHOT, rows: [vaccineRow, refillRow, customRow] },
  {
    name: 'long names',
    snapshot: buildSnapshot([
      buildPet({ name: LONG_PET_NAME }),
      vaccine,
      { ...custom, title: LONG_TITLE },
    ]),
    rows: [
      { ...vaccineRow, petName: LONG_PET_NAME },
      { ...customRow, petName: LONG_PET_NAME, title: LONG_TITLE },
    ],
  },
]

/** Each state without items, and the message that it is expected to show. */
export const MESSAGE_STATES = [
  {
    name: 'never launched',
    snapshot: 'missing',
    texts: ['Open Tailkeep', 'To see what is due'],
    url: URLS.reminders,
  },
  {
    name: 'unreadable snapshot',
    snapshot: 'unreadable',
    texts: ['Tap to refresh', 'Opens Tailkeep'],
    url: URLS.reminders,
  },
  {
    name: 'no pets',
    snapshot: buildSnapshot([]),
    texts: ['Add a pet', 'To get reminders'],
    url: URLS.pets,
  },
  {
    name: 'nothing due',
    snapshot: buildSnapshot([buildPet()]),
    texts: ['All caught up', 'Nothing is due'],
    url: URLS.reminders,
  },
]
