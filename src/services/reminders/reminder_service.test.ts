import { getReminderHistory } from '@/domain/reminders/reminder_log'
import {
  buildCustomReminder,
  buildMedication,
  buildPet,
  buildVaccine,
  buildVisit,
} from '../../../test/support/builders'
import {
  flushPromises,
  launchServices,
  relaunchServices,
} from '../../../test/support/launch_services'

function launchWith(record) {
  return launchServices({ records: [buildPet(), record] })
}

function getFirstReminder({ reminders }) {
  return reminders.store.getState().reminders[0]
}

function getHistoryStates({ reminders, vault }) {
  return getReminderHistory(vault.index, reminders.store.getState().log).map(({ state }) => state)
}

describe('cancelling', () => {
  const medication = buildMedication({ refillOn: '2027-02-01' })

  it('follows the deletion of a medication', async () => {
    const app = await launchWith(medication)

    await app.records.deleteRecord(medication.id)

    expect(getHistoryStates(app)).toEqual(['cancelled'])
  })

  it('follows a medication becoming inactive (F9)', async () => {
    const app = await launchWith(medication)

    await app.records.saveRecord({ ...medication, active: false })

    expect(getHistoryStates(app)).toEqual(['cancelled'])
  })

  it('is still listed after a restart', async () => {
    const app = await launchWith(medication)
    await app.records.deleteRecord(medication.id)
    await flushPromises()

    expect(getHistoryStates(await relaunchServices(app))).toEqual(['cancelled'])
  })

  it('is reversed when the reminder is derived again', async () => {
    const app = await launchWith(medication)
    await app.records.saveRecord({ ...medication, active: false })

    await app.records.saveRecord(medication)

    expect(getHistoryStates(app)).toEqual([])
  })
})

describe('done', () => {
  it('lists the reminder as done rather than cancelled', async () => {
    const app = await launchWith(buildVaccine())

    await app.reminders.markDone(getFirstReminder(app))

    expect(getHistoryStates(app)).toEqual(['done'])
  })

  it('moves a repeating reminder to its next occurrence', async () => {
    const app = await launchWith(
      buildCustomReminder({ dueOn: '2027-01-15', repeat: { interval: 1, unit: 'month' } }),
    )

    await app.reminders.markDone(getFirstReminder(app))

    expect(getFirstReminder(app).dueOn).toBe('2027-02-15')
  })

  it('skips the occurrences that were missed', async () => {
    const app = await launchWith(
      buildCustomReminder({ dueOn: '2026-09-05', repeat: { interval: 1, unit: 'month' } }),
    )

    await app.reminders.markDone(getFirstReminder(app))

    expect(getFirstReminder(app).dueOn).toBe('2027-02-05')
  })

  it('makes an exam recur 365 days later', async () => {
    const app = await launchWith(buildVisit({ date: '2026-01-01' }))

    await app.reminders.markDone(getFirstReminder(app))

    expect(getFirstReminder(app).dueOn).toBe('2028-01-09')
  })

  it('advances an exam that is marked done on the day of the last one', async () => {
    const app = await launchWith(buildVisit({ date: '2027-01-09' }))

    await app.reminders.markDone(getFirstReminder(app))

    expect(getFirstReminder(app).dueOn).toBe('2029-01-08')
  })
})

describe('snooze', () => {
  it.each([
    [1, '2027-01-10'],
    [7, '2027-01-16'],
  ])('of %i days notifies on %s at 09:00', async (dayCount, date) => {
    const app = await launchWith(buildVaccine({ expiresOn: '2027-01-06' }))

    await app.reminders.snoozeReminder(getFirstReminder(app), dayCount)

    expect(getFirstReminder(app).effectiveNotifyAt).toEqual({ date, hour: 9 })
  })

  it('keeps the due date', async () => {
    const app = await launchWith(buildVaccine({ expiresOn: '2027-01-06' }))

    await app.reminders.snoozeReminder(getFirstReminder(app), 7)

    expect(getFirstReminder(app).dueOn).toBe('2027-01-06')
  })

  it('never brings a notification forward', async () => {
    const app = await launchWith(buildVaccine({ expiresOn: '2027-06-15' }))

    await app.reminders.snoozeReminder(getFirstReminder(app), 7)

    expect(getFirstReminder(app).effectiveNotifyAt.date).toBe('2027-05-16')
  })
})

it('marks a reminder as fired once its time has passed', async () => {
  const app = await launchWith(buildVaccine({ expiresOn: '2027-06-15' }))

  app.ports.clock.advanceTo('2027-05-16', 9)

  expect(getFirstReminder(app).state).toBe('fired')
})
