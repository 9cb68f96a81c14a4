import { MemoryStorage } from '../../../test/fakes/memory_storage'
import { createDeviceStore } from './device_store'

const DEFAULTS = { unit: 'kg', count: 0 }

it('keeps stored fields when it is updated before it was loaded', async () => {
  const store = createDeviceStore(
    new MemoryStorage({ 'device/test': '{"unit":"lb"}' }),
    'test',
    DEFAULTS,
  )

  await store.update({ count: 1 })

  expect(store.getState()).toEqual({ unit: 'lb', count: 1 })
})

it('publishes nothing when the write fails', async () => {
  const storage = new MemoryStorage()
  const store = createDeviceStore(storage, 'test', DEFAULTS)
  storage.failsWrites = true

  await expect(store.update({ count: 1 })).rejects.toThrow()

  expect(store.getState()).toEqual(DEFAULTS)
})

it('falls back to the defaults when the stored value is corrupt', async () => {
  const store = createDeviceStore(new MemoryStorage({ 'device/test': '{"uni' }), 'test', DEFAULTS)

  await store.load()

  expect(store.getState()).toEqual(DEFAULTS)
})
