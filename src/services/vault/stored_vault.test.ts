import { buildPet, buildVaccine, buildVisit } from '../../../test/support/builders'
import {
  flushPromises,
  launchServices,
  relaunchServices,
} from '../../../test/support/launch_services'
import { StoredVault } from './stored_vault'

const TRUNCATED_JSON = '{"formatVersion":1,"records":[{"id":'

/** Saves a pet and a vaccine in two batches, writes a snapshot, applies `corruptStorage`, and relaunches. */
async function launchAfterCorruption(corruptStorage) {
  const app = await launchServices({ records: [buildPet()] })
  await app.records.saveRecord(buildVaccine({ id: 'rabies' }))
  app.ports.lifecycle.enterBackground()
  await flushPromises()
  corruptStorage(app.ports.storage, app.ports.storage.getBatchKeys()[1])
  return relaunchServices(app)
}

describe('an unreadable batch', () => {
  const truncateBatch = (storage, key) => storage.values.set(key, TRUNCATED_JSON)

  it('fails the load', async () => {
    const { vault } = await launchAfterCorruption(truncateBatch)

    expect(vault.store.getState().failure).toEqual({ reason: 'unreadableBatch', hasSnapshot: true })
  })

  it('blocks writes', async () => {
    const { records } = await launchAfterCorruption(truncateBatch)

    await expect(records.saveRecord(buildVisit())).rejects.toThrow('Vault status is failed')
  })

  it('cancels no notification', async () => {
    const { ports } = await launchAfterCorruption(truncateBatch)

    expect(ports.pushGateway.getPending()).toHaveLength(2)
  })

  it('is replaced by the snapshot on request', async () => {
    const { vault } = await launchAfterCorruption(truncateBatch)

    await vault.recover('snapshot')

    expect(vault.getRecord('rabies')).toMatchObject({ name: 'Rabies' })
  })

  it('does not let a stale snapshot undo a later edit', async () => {
    const app = await launchAfterCorruption(() => undefined)
    await app.records.saveRecord(buildPet({ name: 'Cookie' }))
    truncateBatch(app.ports.storage, app.ports.storage.getBatchKeys()[1])
    const { vault } = await relaunchServices(app)

    await vault.recover('snapshot')

    expect(vault.getRecord('biscuit')).toMatchObject({ name: 'Cookie' })
  })

  it('is reported only once', async () => {
    const app = await launchAfterCorruption(truncateBatch)

    await app.vault.recover('readableRecords')

    expect((await relaunchServices(app)).vault.isReady).toBe(true)
  })

  it('is not removed by compaction', async () => {
    const { vault, ports } = await launchAfterCorruption(truncateBatch)
    await vault.recover('readableRecords')

    await vault.compact()

    expect([...ports.storage.values.values()]).toContain(TRUNCATED_JSON)
  })
})

describe('an empty store beside a snapshot', () => {
  const clearStorage = (storage) => storage.values.clear()

  it('fails the load', async () => {
    const { vault } = await launchAfterCorruption(clearStorage)

    expect(vault.store.getState().failure.reason).toBe('emptyStore')
  })

  it('gets every record back from the snapshot', async () => {
    const { vault } = await launchAfterCorruption(clearStorage)

    await vault.recover('snapshot')

    expect(vault.getAllRecords().map(({ id }) => id)).toEqual(['biscuit', 'rabies'])
  })

  it('preserves the snapshot when the user starts afresh', async () => {
    const { vault, ports } = await launchAfterCorruption(clearStorage)

    await vault.recover('readableRecords')

    expect(ports.documentFiles.listPaths()).toEqual([
      expect.stringMatching(/^snapshots\/personal\/\d+\.json$/),
    ])
  })

  it('leaves no preserved snapshot when the vault is erased', async () => {
    const { vault, ports } = await launchAfterCorruption(clearStorage)
    await vault.recover('readableRecords')

    await new StoredVault(ports, 'personal').erase()

    expect(ports.documentFiles.listPaths()).toEqual([])
  })
})

it('refuses to open a batch of a newer format', async () => {
  const { vault } = await launchAfterCorruption((storage, key) =>
    storage.values.set(key, '{"formatVersion":2}'),
  )

  expect(vault.store.getState().failure.reason).toBe('newerFormat')
})

it('writes the snapshot of a change that an earlier launch saved just before it was killed', async () => {
  const firstLaunch = await launchAfterCorruption(() => undefined)
  await firstLaunch.records.saveRecord(buildVisit({ reason: 'Limping' }))
  const { ports } = await relaunchServices(firstLaunch)

  ports.lifecycle.enterBackground()
  await flushPromises()

  expect(await ports.documentFiles.readText('snapshots/personal.json')).toContain('Limping')
})

it('writes no snapshot when nothing has changed', async () => {
  const { ports } = await launchAfterCorruption(() => undefined)
  const write = jest.spyOn(ports.documentFiles, 'write')

  ports.lifecycle.enterBackground()
  await flushPromises()

  expect(write).not.toHaveBeenCalled()
})
