import { TIERS } from '../access/entitlement'
import { isCalendarDate } from '../calendar/calendar_date'
import { OWNER_CONTACT_ID } from '../contacts/owner_contact'
import { DOCUMENT_TAGS } from '../documents/document'
import { MEMBER_ROLES } from '../family/member'
import { FREQUENCIES } from '../medications/medication'
import { AVATAR_COLORS, SEXES, SPECIES } from '../pets/pet'
import { LEAD_TIMES_ID, MAX_LEAD_DAYS } from '../reminders/lead_times'
import { MAX_REPEAT_INTERVAL, REPEAT_UNITS } from '../reminders/recurrence'
import { REMINDER_KINDS } from '../reminders/reminder'
import { isVaultFilePath } from './vault_files'
import type { RecordType, StoredRecord } from './vault_record'

// Plain predicates instead of yup, which takes about 400 ms for 10,000 records on Hermes.
type Predicate = (value: unknown) => boolean

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1)

const isString: Predicate = (value) => typeof value === 'string'
const isBoolean: Predicate = (value) => typeof value === 'boolean'
const isTimestamp = matchInteger(0, MAX_TIMESTAMP)
const isLeadDays = matchInteger(0, MAX_LEAD_DAYS)
const isOptionalString = matchOptional(isString)
const isOptionalDate = matchOptional(isCalendarDate)

function matchOptional(predicate: Predicate): Predicate {
  return (value) => value === undefined || predicate(value)
}

function matchInteger(minimum: number, maximum = Number.MAX_SAFE_INTEGER): Predicate {
  return (value) => Number.isInteger(value) && Number(value) >= minimum && Number(value) <= maximum
}

function matchOneOf(options: readonly unknown[]): Predicate {
  return (value) => options.includes(value)
}

function matchPattern(pattern: RegExp): Predicate {
  return (value) => typeof value === 'string' && pattern.test(value)
}

function matchFields(fields: Record<string, Predicate>): Predicate {
  const checks = Object.entries(fields).map(([name, predicate]) => ({ name, predicate }))
  return (value) =>
    typeof value === 'object' &&
    value !== null &&
    checks.every((check) => check.predicate((value as Record<string, unknown>)[check.name]))
}

const hasMetadata = matchFields({
  id: isString,
  type: isString,
  updatedAt: isTimestamp,
  revisionId: isString,
  deletedAt: matchOptional(isTimestamp),
})

const RECORD_SHAPES: Record<RecordType, Predicate> = {
  pet: matchFields({
    name: isString,
    species: matchOneOf(SPECIES),
    avatarColor: matchOneOf(AVATAR_COLORS),
    createdAt: isTimestamp,
    breed: isOptionalString,
    sex: matchOptional(matchOneOf(SEXES)),
    isNeutered: matchOptional(isBoolean),
    birthDate: isOptionalDate,
    deceasedOn: isOptionalDate,
    photoPath: matchOptional(isVaultFilePath),
    microchipNo: isOptionalString,
    microchipRegistry: isOptionalString,
    insurer: isOptionalString,
    policyNo: isOptionalString,
    emergencyVetId: isOptionalString,
    allergies: isOptionalString,
    conditions: isOptionalString,
    feedingNotes: isOptionalString,
    careNotes: isOptionalString,
  }),
  vet: matchFields({
    name: isString,
    phone: matchPattern(/^\+\d{4,17}$/),
    isEmergency: isBoolean,
    clinic: isOptionalString,
    address: isOptionalString,
  }),
  ownerContact: matchFields({
    id: matchOneOf([OWNER_CONTACT_ID]),
    name: isOptionalString,
    phone: isOptionalString,
    backupName: isOptionalString,
    backupPhone: isOptionalString,
  }),
  leadTimes: matchFields({
    id: matchOneOf([LEAD_TIMES_ID]),
    vaccine: isLeadDays,
    refill: isLeadDays,
    exam: isLeadDays,
  }),
  member: matchFields({
    displayLabel: isString,
    role: matchOneOf(MEMBER_ROLES),
    joinedAt: isTimestamp,
    tier: matchOptional(matchOneOf(TIERS)),
  }),
  vaccine: matchFields({
    petId: isString,
    name: isString,
    givenOn: isCalendarDate,
    expiresOn: isOptionalDate,
    lotNo: isOptionalString,
    vetId: isOptionalString,
    sourceDocId: isOptionalString,
  }),
  visit: matchFields({
    petId: isString,
    date: isCalendarDate,
    reason: isString,
    isExam: isBoolean,
    currency: matchPattern(/^[A-Z]{3}$/),
    vetId: isOptionalString,
    notes: isOptionalString,
    costCents: matchOptional(matchInteger(0)),
  }),
  medication: matchFields({
    petId: isString,
    name: isString,
    dose: isString,
    frequency: matchOneOf(FREQUENCIES),
    startOn: isCalendarDate,
    active: isBoolean,
    endOn: isOptionalDate,
    refillOn: isOptionalDate,
    instructions: isOptionalString,
  }),
  weight: matchFields({ petId: isString, date: isCalendarDate, grams: matchInteger(1) }),
  document: matchFields({
    petId: isString,
    title: isString,
    tag: matchOneOf(DOCUMENT_TAGS),
    filePath: isVaultFilePath,
    extraPagePaths: matchOptional((paths) => Array.isArray(paths) && paths.every(isVaultFilePath)),
    ocrTextPath: matchOptional(isVaultFilePath),
    mime: isString,
    pages: matchInteger(0),
    createdAt: isTimestamp,
  }),
  customReminder: matchFields({
    petId: isString,
    title: isString,
    dueOn: isCalendarDate,
    leadDays: isLeadDays,
    repeat: matchOptional(
      matchFields({
        interval: matchInteger(1, MAX_REPEAT_INTERVAL),
        unit: matchOneOf(REPEAT_UNITS),
      }),
    ),
  }),
  reminderCompletion: matchFields({
    petId: isString,
    kind: matchOneOf(REMINDER_KINDS),
    refId: isString,
    dueOn: isCalendarDate,
    title: isString,
    doneOn: isCalendarDate,
  }),
  reminderSnooze: matchFields({ petId: isString, reminderId: isString, notifyOn: isCalendarDate }),
}

const SHAPES_BY_TYPE = new Map(Object.entries(RECORD_SHAPES))
const TOMBSTONE_FIELD_COUNT = 5

/**
 * Checks the field types of a record from sync or a backup. Business rules are not applied: a dose
 * given today in Auckland is still tomorrow in Los Angeles. Unknown types and fields are accepted.
 */
export function isWellFormedRecord(value: unknown): value is StoredRecord {
  if (!hasMetadata(value)) return false
  const record = value as StoredRecord
  const isEmptyTombstone =
    record.deletedAt !== undefined && Object.keys(record).length === TOMBSTONE_FIELD_COUNT
  return isEmptyTombstone || (SHAPES_BY_TYPE.get(record.type)?.(record) ?? true)
}
