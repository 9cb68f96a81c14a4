import { addDays } from '@/domain/calendar/calendar_date'
import { buildCustomReminder, buildPet, buildVaccine } from '../../../test/support/builders'
import {
  flushPromises,
  launchServices,
  relaunchServices,
} from '../../../test/support/launch_services'
import { setTimeZone } from '../../../test/support/time_zone'

function launchWith(...records) {
  return launchServices({ records: [buildPet(), ...records] })
}

async function getPending({ ports }, slot) {
  await flushPromises()
  return ports.pushGateway
    .getPending()
    .filter((notification) => !slot || notification.slot === slot)
}

async function getPendingDates(app, slot) {
  return (await getPending(app, slot)).map(({ triggerAt }) => triggerAt.date)
}

it('notifies on the lead day as well as the due day', async () => {
  const app = await launchWith(buildVaccine({ expiresOn: '2027-06-15' }))

  expect(await getPendingDates(app)).toEqual(['2027-05-16', '2027-06-15'])
})

it('notifies once when the lead time is zero', async () => {
  const app = await launchWith(buildCustomReminder({ dueOn: '2027-01-15', leadDays: 0 }))

  expect(await getPendingDates(app)).toEqual(['2027-01-15'])
})

it('keeps 09:00 when daylight saving starts within the lead time (F3)', async () => {
  setTimeZone('Europe/Berlin')

  const app = await launchWith(buildVaccine({ expiresOn: '2027-04-10' }))

  expect(await getPending(app, 'lead')).toMatchObject([
    { timestamp: Date.parse('2027-03-11T09:00+01:00') },
  ])
})

it('moves to the new time zone on return to the foreground (F4)', async () => {
  const app = await launchWith(buildCustomReminder({ dueOn: '2027-05-16' }))

  setTimeZone('Europe/Berlin')
  app.ports.lifecycle.enterForeground()

  expect(await getPending(app)).toMatchObject([{ timestamp: Date.parse('2027-05-16T07:00Z') }])
})

it('schedules each notification once after the system lost them (F5)', async () => {
  const app = await launchWith(buildVaccine({ expiresOn: '2027-06-15' }))
  app.ports.pushGateway.pendingById.clear()

  await relaunchServices(await relaunchServices(app))

  expect(await getPendingDates(app)).toEqual(['2027-05-16', '2027-06-15'])
})

describe('100 reminders', () => {
  const dueDates = Array.from({ length: 100 }, (_, index) => addDays('2027-02-01', index))
  const records = dueDates.map((dueOn) => buildCustomReminder({ dueOn })).reverse()

  it('schedule only the soonest 60 notifications (F6)', async () => {
    expect(await getPendingDates(await launchWith(...records))).toEqual(dueDates.slice(0, 60))
  })

  it('ask the user to open the app in the last notification only', async () => {
    const pending = await getPending(await launchWith(...records))

    expect(pending.findIndex(({ body }) => body.includes('Open Tailkeep'))).toBe(59)
  })
})

describe('a reminder whose notifyAt has already passed', () => {
  const booster = buildVaccine({ name: 'DHPP', expiresOn: '2027-01-30' })

  it('notifies at the next 09:00 (F7)', async () => {
    expect(await getPendingDates(await launchWith(booster), 'lead')).toEqual(['2027-01-10'])
  })

  it('notifies the same day when it appears before 09:00', async () => {
    const app = await launchServices({ hour: 8, records: [buildPet(), booster] })

    expect(await getPendingDates(app, 'lead')).toEqual(['2027-01-09'])
  })

  it('does not notify again on a later launch (F7)', async () => {
    const app = await launchWith(booster)
    app.ports.clock.advanceTo('2027-01-11')

    expect(await getPendingDates(await relaunchServices(app), 'lead')).toEqual([])
  })
})

it('keeps only the new lead notification when the expiry moves (F8)', async () => {
  const vaccine = buildVaccine({ expiresOn: '2027-06-15' })
  const app = await launchWith(vaccine)

  await app.records.saveRecord({ ...vaccine, expiresOn: '2027-09-15' })

  expect(await getPendingDates(app, 'lead')).toEqual(['2027-08-16'])
})

it('reschedules when the lead time changes', async () => {
  const app = await launchWith(buildVaccine({ expiresOn: '2027-06-15' }))

  await app.reminders.setLeadDays('vaccine', 7)

  expect(await getPendingDates(app)).toEqual(['2027-06-08', '2027-06-15'])
})

it('schedules a snooze of a notification that has just fired', async () => {
  const app = await launchServices({
    hour: 8,
    records: [buildPet(), buildVaccine({ expiresOn: '2027-02-08' })],
  })
  app.ports.clock.advanceTo('2027-01-09', 10)

  await app.reminders.snoozeReminder(app.reminders.store.getState().reminders[0], 7)

  expect(await getPendingDates(app, 'lead')).toEqual(['2027-01-16'])
})

it('still notifies on the due day after a snooze beyond it', async () => {
  const app = await launchWith(buildVaccine({ expiresOn: '2027-01-12' }))

  await app.reminders.snoozeReminder(app.reminders.store.getState().reminders[0], 7)

  expect(await getPendingDates(app)).toEqual(['2027-01-12', '2027-01-16'])
})

describe('a repeating reminder that is not marked done', () => {
  const repeat = { interval: 1, unit: 'month' }

  it('notifies again on its next occurrence', async () => {
    const app = await launchWith(buildCustomReminder({ dueOn: '2027-01-31', leadDays: 3, repeat }))
    await app.reminders.markDone(app.reminders.store.getState().reminders[0])
    await flushPromises()

    app.ports.clock.advanceTo('2027-03-01')

    expect(await getPendingDates(app)).toEqual(['2027-03-31'])
  })

  it('needs no launch in between when it has no lead time', async () => {
    const app = await launchWith(buildCustomReminder({ dueOn: '2027-01-15', leadDays: 0, repeat }))

    expect(await getPendingDates(app)).toEqual(['2027-01-15', '2027-02-15'])
  })
})

it("rewrites the text when the pet's name changes", async () => {
  const app = await launchWith(buildVaccine())

  await app.records.saveRecord(buildPet({ name: 'Cookie' }))

  expect(await getPending(app, 'lead')).toMatchObject([{ title: 'Rabies for Cookie' }])
})

it('makes no gateway call for an edit that affects no reminder', async () => {
  const app = await launchWith(buildVaccine())
  const callCount = app.ports.pushGateway.calls.length

  await app.records.saveRecord(buildPet({ breed: 'Beagle' }))
  await flushPromises()

  expect(app.ports.pushGateway.calls).toHaveLength(callCount)
})

it('schedules what was refused once permission is granted in system settings', async () => {
  const app = await launchWith()
  app.ports.pushGateway.permission = 'refused'
  await app.records.saveRecord(buildVaccine())
  await flushPromises()

  app.ports.pushGateway.permission = 'granted'
  app.ports.lifecycle.enterForeground()

  expect(await getPending(app)).toHaveLength(2)
})
