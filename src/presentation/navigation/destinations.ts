import type { ReminderSubject } from '@/domain/reminders/reminder'
import type { RootRoutes } from './routes'

/** The arguments of `navigate` or `push`. */
export type Destination = { [Name in keyof RootRoutes]: [Name, RootRoutes[Name]] }[keyof RootRoutes]

const ROUTES_BY_RECORD_TYPE = {
  vaccine: 'VaccineForm',
  visit: 'VisitForm',
  medication: 'MedicationForm',
  weight: 'WeightForm',
  document: 'Document',
  customReminder: 'ReminderForm',
} as const

const RECORD_TYPES_BY_REMINDER_KIND = {
  vaccine: 'vaccine',
  refill: 'medication',
  custom: 'customReminder',
} as const

interface RecordReference {
  type: keyof typeof ROUTES_BY_RECORD_TYPE
  id: string
  petId: string
}

export function getRecordDestination({ type, id, petId }: RecordReference): Destination {
  return [ROUTES_BY_RECORD_TYPE[type], { petId, recordId: id }]
}

export function getReminderDestination({ kind, refId, petId }: ReminderSubject): Destination {
  if (kind === 'exam') return ['PetDetail', { petId, screen: 'Visits' }]
  return getRecordDestination({ type: RECORD_TYPES_BY_REMINDER_KIND[kind], id: refId, petId })
}
