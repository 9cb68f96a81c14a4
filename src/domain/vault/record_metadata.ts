import type { Timestamp } from '../calendar/calendar_date'

/** The fields that every synced record carries. */
export interface RecordMetadata {
  id: string
  type: string
  updatedAt: Timestamp
  /** Random for each edit. It breaks ties between equal `updatedAt` values. */
  revisionId: string
  /** Set on a tombstone. Only a recently deleted pet's tombstone keeps its other fields. */
  deletedAt?: Timestamp
}

export interface PetRecordMetadata extends RecordMetadata {
  petId: string
}

/** A record before the vault stamps it. It has an `id` when it edits an existing record. */
export type Draft<Stamped extends RecordMetadata> = Stamped extends unknown
  ? Omit<Stamped, 'id' | 'updatedAt' | 'revisionId' | 'deletedAt'> & { id?: string }
  : never
