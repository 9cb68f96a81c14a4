import { sortDescending } from '../common/collections'
import { getPets } from '../vault/household'
import { getPetRecords, type VaultIndex } from '../vault/vault_index'
import { toClosedReminder, type ClosedReminder } from './reminder'
import type { ReminderLog } from './reminder_log'

/** Returns the done and cancelled reminders of visible pets, newest first. */
export function getReminderHistory(index: VaultIndex, log: ReminderLog): ClosedReminder[] {
  const petIds = getPets(index).map((pet) => pet.id)
  const done = petIds
    .flatMap((petId) => getPetRecords(index, petId, 'reminderCompletion'))
    .map((completion) => toClosedReminder(completion, 'done', completion.doneOn))
  const doneIds = new Set(done.map(({ id }) => id))
  const cancelled = log.cancelled.filter(
    ({ id, petId }) => !doneIds.has(id) && petIds.includes(petId),
  )
  return sortDescending([...done, ...cancelled], ({ closedOn }) => closedOn)
}
