import fc from 'fast-check'
import { addDays, DAY_MS } from '@/domain/calendar/calendar_date'
import { planNotifications } from '@/domain/reminders/notification_plan'
import { deriveReminders } from '@/domain/reminders/reminder_derivation'
import {
  buildCustomReminder,
  buildMedication,
  buildPet,
  buildVaccine,
  buildVisit,
} from '../support/builders'
import { flushPromises, launchServices, openStoredVault } from '../support/launch_services'
import { assertProperty } from '../support/property'

function findReminder({ reminders }, slot) {
  return reminders.store.getState().reminders[slot]
}

/** `slot` selects one of a few records, so that edits often hit the same one. */
const EDITS = {
  saveVaccine: ({ records }, { slot, date }) =>
    records.saveRecord(
      buildVaccine({
        id: `record-${slot}`,
        name: ['C5', 'C3', 'Rabies'][slot],
        givenOn: addDays(date, -365),
        expiresOn: date,
      }),
    ),
  saveMedication: ({ records }, { slot, date, amount }) =>
    records.saveRecord(
      buildMedication({ id: `medication-${slot}`, refillOn: date, active: amount % 3 > 0 }),
    ),
  saveVisit: ({ records }, { slot, date }) =>
    records.saveRecord(buildVisit({ id: `visit-${slot}`, date: addDays(date, -365) })),
  saveCustom: ({ records }, { slot, date, amount }) =>
    records.saveRecord(
      buildCustomReminder({
        id: `custom-${slot}`,
        dueOn: date,
        leadDays: amount,
        repeat: { interval: 1, unit: 'week' },
      }),
    ),
  deleteSource: (app, { slot }) => app.records.deleteRecord(findReminder(app, slot)?.refId),
  renamePet: ({ records }, { amount }) => records.saveRecord(buildPet({ name: `Pet ${amount}` })),
  setLeadDays: ({ reminders }, { slot, amount }) =>
    reminders.setLeadDays(['vaccine', 'refill', 'exam'][slot], amount),
  markDone: (app, { slot }) =>
    findReminder(app, slot) && app.reminders.markDone(findReminder(app, slot)),
  snooze: (app, { slot, amount }) =>
    findReminder(app, slot) &&
    app.reminders.snoozeReminder(findReminder(app, slot), amount % 2 ? 1 : 7),
  advanceTime: ({ ports }, { amount }) =>
    flushPromises().then(() => ports.clock.advanceBy((amount * DAY_MS) / 4)),
}

const editArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  slot: fc.nat(2),
  amount: fc.nat(30),
  date: fc.integer({ min: -5, max: 60 }).map((dayOffset) => addDays('2027-01-09', dayOffset)),
})

async function deriveExpectedNotifications({ ports, reminders }) {
  const { index } = await openStoredVault(ports)
  const derived = deriveReminders(index, reminders.store.getState().log, ports.clock.now())
  return planNotifications(derived.reminders, ports.clock.now()).flatMap(
    ({ id, title, petName, notifications }) =>
      notifications.map(
        ({ slot, triggerAt }) => `${id} ${slot} ${triggerAt.date} ${title} for ${petName}`,
      ),
  )
}

it('schedules exactly the notifications that the stored records imply, after any edits', () =>
  assertProperty(
    fc.asyncProperty(fc.array(editArbitrary, { minLength: 5, maxLength: 25 }), async (edits) => {
      const app = await launchServices({ records: [buildPet()] })

      for (const edit of edits) await EDITS[edit.name](app, edit)
      await flushPromises()

      const scheduled = app.ports.pushGateway
        .getPending()
        .map(
          ({ reminderId, slot, triggerAt, title }) =>
            `${reminderId} ${slot} ${triggerAt.date} ${title}`,
        )
      expect(scheduled.sort()).toEqual((await deriveExpectedNotifications(app)).sort())
    }),
    300,
  ))
