import { DAY_MS } from '@/domain/calendar/calendar_date'
import { getReminderHistory } from '@/domain/reminders/reminder_history'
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

  it.each([
    ['first date', { dueOn: '2026-09-06' }, '2027-01-24'],
    ['interval', { repeat: { interval: 3, unit: 'month' } }, '2027-03-05'],
  ])('still counts after an edit of the %s', async (_, change, expectedDueOn) => {
    const custom = buildCustomReminder({
      dueOn: '2026-09-05',
      repeat: { interval: 4, unit: 'week' },
    })
    const app = await launchServices({ today: '2026-09-05', records: [buildPet(), custom] })
    await app.reminders.markDone(getFirstReminder(app))
    app.ports.clock.advanceTo('2027-01-09')
    await app.reminders.markDone(getFirstReminder(app))

    await app.records.saveRecord({ ...custom, ...change })

    expect(getFirstReminder(app).dueOn).toBe(expectedDueOn)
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

  it('that changed nothing does not override a longer lead time', async () => {
    const app = await launchWith(buildVaccine({ expiresOn: '2027-06-15' }))
    await app.reminders.snoozeReminder(getFirstReminder(app), 1)

    await app.reminders.setLeadDays('vaccine', 60)

    expect(getFirstReminder(app).effectiveNotifyAt.date).toBe('2027-04-16')
  })

  it('counts from the current day when it arrives before the foreground event', async () => {
    const app = await launchWith(buildCustomReminder({ dueOn: '2027-01-15' }))
    app.ports.clock.timestamp += 6 * DAY_MS

    await app.reminders.snoozeReminder(getFirstReminder(app), 1)

    expect(getFirstReminder(app).effectiveNotifyAt.date).toBe('2027-01-16')
  })
})

it('marks a reminder as fired once its time has passed', async () => {
  const app = await launchWith(buildVaccine({ expiresOn: '2027-06-15' }))

  app.ports.clock.advanceTo('2027-05-16', 9)

  expect(getFirstReminder(app).state).toBe('fired')
})

it('keeps the lead notification of a reminder that appeared while the clock ran ahead', async () => {
  const records = [buildPet(), buildVaccine({ expiresOn: '2027-06-15' })]
  const app = await launchServices({ today: '2028-01-09', records })

  app.ports.clock.advanceTo('2027-01-09')
  app.ports.lifecycle.enterForeground()

  expect(getFirstReminder(app).effectiveNotifyAt.date).toBe('2027-05-16')
})

it("stores no title of a closed vault's reminders", async () => {
  const { vault, ports } = await launchWith(buildVaccine())

  await vault.open('family')
  await flushPromises()

  expect(await ports.storage.getItem('device/reminder-log')).not.toContain('Rabies')
})
