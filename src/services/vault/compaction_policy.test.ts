import { buildPet, buildWeight } from '../../../test/support/builders'
import {
  flushPromises,
  launchServices,
  openStoredVault,
} from '../../../test/support/launch_services'

const weights = Array.from({ length: 2000 }, () => buildWeight())

/** Starts with one large batch, and adds 100 small ones that each delete one of its records. */
async function launchAfterDeletions() {
  const app = await launchServices({ records: [buildPet(), ...weights] })
  for (const { id } of weights.slice(0, 100)) await app.records.deleteRecord(id)
  await flushPromises()
  return app
}

it('merges 100 small batches without rewriting a large one', async () => {
  const { ports } = await launchAfterDeletions()

  expect(ports.storage.getBatchKeys()).toEqual([
    expect.stringMatching(/001$/),
    expect.stringMatching(/102$/),
  ])
})

it('keeps the tombstones of records that the large batch still holds', async () => {
  const { ports } = await launchAfterDeletions()

  const records = (await openStoredVault(ports)).getAllRecords()

  expect(records.filter(({ deletedAt }) => deletedAt)).toHaveLength(100)
})

it('drops the duplicates that a first sync writes', async () => {
  const { ports, vault } = await launchServices({ records: [buildPet(), ...weights] })

  await vault.merge(vault.getPendingRecords(), { isPendingSync: false })
  await flushPromises()

  expect(ports.storage.getBatchKeys()).toHaveLength(1)
})

it('does not retry a failed compaction after every save', async () => {
  const { ports, records } = await launchServices({ records: [buildPet()] })
  const multiRemove = jest
    .spyOn(ports.storage, 'multiRemove')
    .mockRejectedValue(new Error('Disk full'))

  for (const weight of weights.slice(0, 110)) await records.saveRecord(weight)

  expect(multiRemove).toHaveBeenCalledTimes(1)
})
