import { buildCat, buildMedication, buildPet, buildVaccine } from '../../../test/support/builders'
import {
  createSeededPorts,
  flushPromises,
  launchServices,
  relaunchServices,
} from '../../../test/support/launch_services'

const pet = buildPet()
const medication = buildMedication({ refillOn: '2027-01-20' })

async function launchWithRefill() {
  const services = await launchServices({ records: [pet, medication] })
  const [reminder] = services.reminders.store.getState().reminders
  return {
    ...services,
    reminder,
    clock: services.ports.clock,
    widgetStore: services.ports.widgetStore,
  }
}

async function waitForWidget(change) {
  await change
  await flushPromises()
}

describe('the snapshot', () => {
  it('is written on launch', async () => {
    const { widgetStore } = await launchWithRefill()

    expect(widgetStore.getTitles()).toEqual(['Apoquel refill'])
  })

  it('gains a saved record', async () => {
    const { records, widgetStore } = await launchWithRefill()

    await waitForWidget(records.saveRecord(buildVaccine()))

    expect(widgetStore.getTitles()).toEqual(['Apoquel refill', 'Rabies'])
  })

  it('gains a record that sync or a restore merges', async () => {
    const { vault, widgetStore } = await launchWithRefill()
    const records = [buildCat(), buildVaccine({ petId: 'moss', expiresOn: '2027-01-02' })]

    await waitForWidget(vault.merge(records, { isPendingSync: false }))

    expect(widgetStore.getTitles()).toEqual(['Rabies', 'Apoquel refill'])
  })

  it.each([
    ['its reminder is done', ({ reminders, reminder }) => reminders.markDone(reminder)],
    ['its pet is deleted', ({ records }) => records.deleteRecord(pet.id)],
    ['another vault is opened', ({ vault }) => vault.open('family')],
    [
      'its medication is stopped (F9)',
      ({ records }) => records.saveRecord({ ...medication, active: false }),
    ],
    [
      'its pet has died (F10)',
      ({ records }) => records.saveRecord({ ...pet, deceasedOn: '2027-01-08' }),
    ],
  ])('loses an item when %s', async (_name, applyChange) => {
    const services = await launchWithRefill()

    await waitForWidget(applyChange(services))

    expect(services.widgetStore.getTitles()).toEqual([])
  })

  it("takes a pet's new name", async () => {
    const { records, widgetStore } = await launchWithRefill()

    await waitForWidget(records.saveRecord({ ...pet, name: 'Waffle' }))

    expect(widgetStore.snapshot.items[0].petName).toBe('Waffle')
  })

  it.each([
    ['a snooze', ({ reminders, reminder }) => reminders.snoozeReminder(reminder, 7)],
    ['a new lead time', ({ reminders }) => reminders.setLeadDays('refill', 3)],
    ['midnight', ({ clock }) => clock.advanceTo('2027-01-10', 0)],
    ['a return to the foreground', ({ ports }) => ports.lifecycle.enterForeground()],
  ])('is rewritten after %s', async (_name, applyChange) => {
    const services = await launchWithRefill()
    services.widgetStore.snapshot = undefined

    await waitForWidget(applyChange(services))

    expect(services.widgetStore.getTitles()).toEqual(['Apoquel refill'])
  })

  it('is kept when the vault fails to load', async () => {
    const services = await launchWithRefill()
    const { storage } = services.ports
    await storage.setItem(storage.getBatchKeys()[0], '{')

    await relaunchServices(services)

    expect(services.widgetStore.getTitles()).toEqual(['Apoquel refill'])
  })

  it('is the later of two quick writes when the first is slow', async () => {
    const { records, widgetStore } = await launchWithRefill()
    let finishFirstWrite
    jest.spyOn(widgetStore, 'write').mockImplementationOnce(async (snapshot) => {
      await new Promise((resolve) => (finishFirstWrite = resolve))
      widgetStore.snapshot = snapshot
    })
    await waitForWidget(records.saveRecord({ ...medication, name: 'First' }))
    await waitForWidget(records.saveRecord({ ...medication, name: 'Second' }))

    await waitForWidget(finishFirstWrite())

    expect(widgetStore.getTitles()).toEqual(['Second refill'])
  })
})

describe('a failed write', () => {
  async function launchWithFailingStore() {
    const ports = await createSeededPorts({ records: [pet, medication] })
    ports.widgetStore.failsWrites = true
    return { ...ports, services: await launchServices({ ports }) }
  }

  it('does not fail a save', async () => {
    const { services } = await launchWithFailingStore()

    await expect(services.records.saveRecord(buildVaccine())).resolves.toMatchObject({
      name: 'Rabies',
    })
  })

  it('is retried without another change', async () => {
    const { clock, widgetStore } = await launchWithFailingStore()
    widgetStore.failsWrites = false

    await waitForWidget(clock.advanceBy(1000))

    expect(widgetStore.getTitles()).toEqual(['Apoquel refill'])
  })

  it('is retried with a doubling delay', async () => {
    const { clock, widgetStore } = await launchWithFailingStore()
    const writeCounts = []

    for (let second = 1; second <= 7; second += 1) {
      await waitForWidget(clock.advanceBy(1000))
      writeCounts.push(widgetStore.writeCount)
    }

    expect(writeCounts).toEqual([2, 2, 3, 3, 3, 3, 4])
  })

  it('is reported once however often it is retried', async () => {
    const { clock, diagnostics } = await launchWithFailingStore()

    await waitForWidget(clock.advanceBy(1000))

    expect(diagnostics.logError).toHaveBeenCalledTimes(1)
  })

  it('is not retried after the services stop', async () => {
    const { clock, services, widgetStore } = await launchWithFailingStore()
    services.launcher.stop()

    await waitForWidget(clock.advanceBy(1000))

    expect(widgetStore.writeCount).toBe(1)
  })
})
