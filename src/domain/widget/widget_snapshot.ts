import * as yup from 'yup'
import { isCalendarDate, type CalendarDate } from '../calendar/calendar_date'
import { memoizeByReference } from '../common/memoize'
import type { Medication } from '../medications/medication'
import { AVATAR_COLORS, SPECIES, type Pet } from '../pets/pet'
import { REMINDER_KINDS, type Reminder } from '../reminders/reminder'
import { findPet, getLivingPets, getPets } from '../vault/household'
import { getPetRecords, type VaultIndex } from '../vault/vault_index'

const FORMAT_VERSION = 1

export const WIDGET_ITEM_COUNT = 3

/** It has no photo, because other apps may be able to read an Android widget's image. */
export type WidgetAvatar = Pick<Pet, 'species' | 'avatarColor'>

export interface WidgetItem extends Pick<Reminder, 'id' | 'kind' | 'title' | 'petName' | 'dueOn'> {
  avatar: WidgetAvatar
  /** The last day of a refill's medication. The reminder is cancelled after it. */
  endOn?: CalendarDate
}

/** All that a widget knows. Its dates are absolute, so it stays valid while the app is closed. */
export interface WidgetSnapshot {
  formatVersion: number
  /** The first reminders of the Reminders list. */
  items: WidgetItem[]
  /** The due date of the first reminder after `items`, when there is one. */
  overflowDueOn?: CalendarDate
  /** True also when every pet has died, so that the widget does not ask for a new one. */
  hasPets: boolean
  /** Undefined when there is no living pet. */
  firstPetAvatar?: WidgetAvatar
}

export type SnapshotFailure = 'missing' | 'unreadable'

export function createWidgetSnapshot(
  index: VaultIndex,
  reminders: readonly Reminder[],
): WidgetSnapshot {
  const [firstPet] = getLivingPets(index)
  return {
    formatVersion: FORMAT_VERSION,
    items: reminders.slice(0, WIDGET_ITEM_COUNT).flatMap((reminder) => {
      const pet = findPet(index, reminder.petId)
      return pet ? toWidgetItem(index, reminder, pet) : []
    }),
    overflowDueOn: reminders[WIDGET_ITEM_COUNT]?.dueOn,
    hasPets: getPets(index).length > 0,
    firstPetAvatar: firstPet && toAvatar(firstPet),
  }
}

const getEndDatesById = memoizeByReference(
  (medications: readonly Medication[]) => new Map(medications.map(({ id, endOn }) => [id, endOn])),
)

function toWidgetItem(index: VaultIndex, reminder: Reminder, pet: Pet): WidgetItem {
  const { id, kind, refId, title, petName, dueOn } = reminder
  const endOn = getEndDatesById(getPetRecords(index, pet.id, 'medication')).get(refId)
  return { id, kind, title, petName, dueOn, avatar: toAvatar(pet), endOn }
}

function toAvatar({ species, avatarColor }: Pet): WidgetAvatar {
  return { species, avatarColor }
}

const dateSchema = yup.string().test({ name: 'date', skipAbsent: true, test: isCalendarDate })

const avatarSchema = yup.object({
  species: yup.string().oneOf(SPECIES).defined(),
  avatarColor: yup.string().oneOf(AVATAR_COLORS).defined(),
})

const itemSchema = yup.object({
  id: yup.string().defined(),
  kind: yup.string().oneOf(REMINDER_KINDS).defined(),
  title: yup.string().defined(),
  petName: yup.string().defined(),
  dueOn: dateSchema.defined(),
  avatar: avatarSchema.defined(),
  endOn: dateSchema,
})

const snapshotSchema: yup.ObjectSchema<WidgetSnapshot> = yup.object({
  formatVersion: yup.number().oneOf([FORMAT_VERSION]).defined(),
  items: yup.array(itemSchema).max(WIDGET_ITEM_COUNT).defined(),
  overflowDueOn: dateSchema,
  hasPets: yup.boolean().defined(),
  firstPetAvatar: avatarSchema.optional(),
})

export function parseWidgetSnapshot(json: string | null): WidgetSnapshot | SnapshotFailure {
  if (json === null) return 'missing'
  try {
    return snapshotSchema.validateSync(JSON.parse(json), { strict: true })
  } catch {
    return 'unreadable'
  }
}
