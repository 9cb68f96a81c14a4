import { createFakePorts } from '../../../test/fakes/fake_ports'
import { setTimeZone } from '../../../test/support/time_zone'
import { buildSnapshot, FULL_SNAPSHOT } from '../../../test/support/widget_states'
import { skipRepeatedWrites } from './repeated_writes'

async function createWrittenStore() {
  const { clock, widgetStore: platformStore } = createFakePorts()
  const store = skipRepeatedWrites(platformStore, clock)
  await store.write(FULL_SNAPSHOT)
  return { clock, platformStore, store }
}

it('skips an equal snapshot on the same day', async () => {
  const { store, platformStore } = await createWrittenStore()

  await store.write({ ...FULL_SNAPSHOT })

  expect(platformStore.writeCount).toBe(1)
})

it('writes a different snapshot', async () => {
  const { store, platformStore } = await createWrittenStore()

  await store.write(buildSnapshot([]))

  expect(platformStore.getTitles()).toEqual([])
})

it('writes an equal snapshot on a new day', async () => {
  const { store, platformStore, clock } = await createWrittenStore()
  clock.advanceTo('2027-01-10', 0)

  await store.write(FULL_SNAPSHOT)

  expect(platformStore.writeCount).toBe(2)
})

it('writes an equal snapshot in a new time zone', async () => {
  const { store, platformStore } = await createWrittenStore()
  setTimeZone('Europe/Berlin')

  await store.write(FULL_SNAPSHOT)

  expect(platformStore.writeCount).toBe(2)
})

it('writes the earlier snapshot again after a failed write', async () => {
  const { store, platformStore } = await createWrittenStore()
  platformStore.failsWrites = true
  await Promise.allSettled([store.write(buildSnapshot([]))])
  platformStore.failsWrites = false

  await store.write(FULL_SNAPSHOT)

  expect(platformStore.writeCount).toBe(3)
})
