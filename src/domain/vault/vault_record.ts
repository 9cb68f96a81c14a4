import type { OwnerContact } from '../contacts/owner_contact'
import type { Vet } from '../contacts/vet'
import type { PetDocument } from '../documents/document'
import type { Member } from '../family/member'
import type { Medication } from '../medications/medication'
import type { Pet } from '../pets/pet'
import type { CustomReminder } from '../reminders/custom_reminder'
import type { LeadTimesRecord } from '../reminders/lead_times'
import type { ReminderCompletion, ReminderSnooze } from '../reminders/reminder_actions'
import type { Vaccine } from '../vaccines/vaccine'
import type { Visit } from '../visits/visit'
import type { WeightEntry } from '../weight/weight_entry'
import type { Draft, RecordMetadata } from './record_metadata'

export type VaultRecord =
  | Pet
  | Vet
  | OwnerContact
  | LeadTimesRecord
  | Member
  | Vaccine
  | Visit
  | Medication
  | WeightEntry
  | PetDocument
  | CustomReminder
  | ReminderCompletion
  | ReminderSnooze

export type RecordType = VaultRecord['type']
export type RecordOfType<Type extends RecordType> = Extract<VaultRecord, { type: Type }>
export type RecordDraft = Draft<VaultRecord>

/** What storage holds: a `VaultRecord`, a tombstone, or a type that a newer release added. */
export interface StoredRecord extends RecordMetadata {
  petId?: string
}

export function isLive(record: StoredRecord | undefined): boolean {
  return record !== undefined && record.deletedAt === undefined
}

/** True for a pet, also in Recently deleted; false once it has been purged. */
export function hasPetFields(record: StoredRecord | undefined): record is Pet {
  return record?.type === 'pet' && 'name' in record
}

export function isLiveRecordOfType<Type extends RecordType>(
  record: StoredRecord | undefined,
  type: Type,
): record is RecordOfType<Type> {
  return record?.type === type && record.deletedAt === undefined
}
