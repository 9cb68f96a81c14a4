import fc from 'fast-check'
import { addDays, DAY_MS } from '@/domain/calendar/calendar_date'
import { TODAY } from '../fakes/device_fakes'
import {
  buildCat,
  buildCustomReminder,
  buildMedication,
  buildPet,
  buildVaccine,
  buildVisit,
} from '../support/builders'
import { flushPromises, launchServices } from '../support/launch_services'

const LONGEST_RETRY_DELAY_MS = 300_000

const dateArbitrary = fc.integer({ min: -20, max: 40 }).map((offset) => addDays(TODAY, offset))
const optionalDateArbitrary = fc.option(dateArbitrary, { nil: undefined, freq: 2 })
const petIdArbitrary = fc.constantFrom('biscuit', 'moss')

/** There are few ids, so that later changes edit and delete what earlier ones saved. */
function createRecordArbitrary(buildRecord, fields) {
  return fc.tuple(petIdArbitrary, fc.nat(1), fc.record(fields)).map(([petId, index, values]) => {
    const record = buildRecord({ petId, ...values })
    return { ...record, id: `${petId}-${record.type}-${index}` }
  })
}

const recordArbitrary = fc.oneof(
  createRecordArbitrary(buildVaccine, {
    name: fc.constantFrom('Rabies', 'Lyme'),
    expiresOn: dateArbitrary,
  }),
  createRecordArbitrary(buildMedication, {
    refillOn: dateArbitrary,
    endOn: optionalDateArbitrary,
    active: fc.boolean(),
  }),
  createRecordArbitrary(buildVisit, { date: dateArbitrary.map((date) => addDays(date, -365)) }),
  createRecordArbitrary(buildCustomReminder, {
    dueOn: dateArbitrary,
    repeat: fc.constantFrom(undefined, { interval: 1, unit: 'week' }),
  }),
  fc
    .record({ id: petIdArbitrary, name: fc.constantFrom('Ada', 'Zed') })
    .map((fields) => buildPet(fields)),
)

function getReminders({ reminders }) {
  return reminders.store.getState().reminders
}

const CHANGES = {
  save: ({ records }, { record }) => records.saveRecord(record),
  delete: ({ records }, { record }) => records.deleteRecord(record.id),
  merge: ({ vault }, { record }) =>
    vault.merge([vault.stampEdit(record)], { isPendingSync: false }),
  markDone: ({ reminders }, { reminder }) => reminder && reminders.markDone(reminder),
  snooze: ({ reminders }, { reminder }) => reminder && reminders.snoozeReminder(reminder, 7),
  setLeadDays: ({ reminders }, { number }) => reminders.setLeadDays('vaccine', number),
  advanceDays: ({ ports }, { number }) => ports.clock.advanceBy(number * DAY_MS),
}

const stepArbitrary = fc.record({
  changeName: fc.oneof(fc.constant('save'), fc.constantFrom(...Object.keys(CHANGES))),
  record: recordArbitrary,
  number: fc.nat(3),
  failsWrites: fc.boolean(),
})

function toVisibleFields({ id, title, petName, dueOn }) {
  return { id, title, petName, dueOn }
}

it('holds the first three of the Reminders list after any sequence of changes', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' })
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const services = await launchServices({ records: [buildPet(), buildCat()] })
    const { clock, widgetStore } = services.ports

    for (const step of steps) {
      widgetStore.failsWrites = step.failsWrites
      const reminder = getReminders(services)[step.number]
      // A change may be refused, as for a deleted pet's record.
      await Promise.allSettled([CHANGES[step.changeName](services, { ...step, reminder })])
    }
    await flushPromises()
    widgetStore.failsWrites = false
    clock.advanceBy(LONGEST_RETRY_DELAY_MS)
    await flushPromises()

    const expectedItems = getReminders(services).slice(0, 3).map(toVisibleFields)
    expect(widgetStore.snapshot.items.map(toVisibleFields)).toEqual(expectedItems)
  })

  await fc.assert(property, { seed: 4, numRuns: 150 })
})
