import {
  buildDocument,
  buildPet,
  buildVaccine,
  buildVisit,
  buildWeight,
} from '../../../test/support/builders'
import {
  flushPromises,
  launchServices,
  openStoredVault,
} from '../../../test/support/launch_services'

describe('saving', () => {
  it('writes several records as one batch', async () => {
    const { records, ports } = await launchServices()

    await records.saveRecords([buildPet(), buildVaccine(), buildVisit()])

    expect(ports.storage.getBatchKeys()).toHaveLength(1)
  })

  it('publishes nothing when the write fails', async () => {
    const { records, vault, ports } = await launchServices()
    ports.storage.failsWrites = true

    await expect(records.saveRecord(buildPet())).rejects.toThrow('write failure')

    expect(vault.getAllRecords()).toEqual([])
  })

  it('keeps a field that a newer release added', async () => {
    const vaccine = buildVaccine()
    const { records } = await launchServices({
      records: [buildPet(), { ...vaccine, route: 'oral' }],
    })

    expect(await records.saveRecord({ ...vaccine, name: 'Lyme' })).toMatchObject({ route: 'oral' })
  })

  it('removes a field that the user cleared', async () => {
    const vaccine = buildVaccine({ lotNo: '18472B' })
    const { records, ports } = await launchServices({ records: [buildPet(), vaccine] })

    await records.saveRecord({ ...vaccine, lotNo: undefined })

    expect((await openStoredVault(ports)).getRecord(vaccine.id)).not.toHaveProperty('lotNo')
  })
})

describe('deleting', () => {
  it('leaves a tombstone without content', async () => {
    const visit = buildVisit()
    const { records, vault } = await launchServices({ records: [buildPet(), visit] })

    await records.deleteRecord(visit.id)

    expect(Object.keys(vault.getRecord(visit.id)).sort()).toEqual([
      'deletedAt',
      'id',
      'revisionId',
      'type',
      'updatedAt',
    ])
  })

  it("removes the record's file", async () => {
    const document = buildDocument()
    const { records, ports } = await launchServices({ records: [buildPet(), document] })
    await ports.documentFiles.write(document.filePath, 'content')

    await records.deleteRecord(document.id)

    expect(ports.documentFiles.exists(document.filePath)).toBe(false)
  })

  it('is not undone by a stale copy', async () => {
    const visit = buildVisit()
    const { records, vault } = await launchServices({ records: [buildPet(), visit] })
    await records.deleteRecord(visit.id)

    await vault.merge([visit], { isPendingSync: false })

    expect(vault.getRecord(visit.id).deletedAt).toBeDefined()
  })
})

describe('the pending-sync marker', () => {
  it('stays cleared after a restart', async () => {
    const { vault, ports } = await launchServices({ records: [buildPet()] })

    await vault.merge(vault.getPendingRecords(), { isPendingSync: false })

    expect((await openStoredVault(ports)).getPendingRecords()).toEqual([])
  })

  it('stays set on a record that was edited during the push', async () => {
    const { records, vault } = await launchServices({ records: [buildPet()] })
    const pushedRecords = vault.getPendingRecords()
    await records.saveRecord(buildPet({ name: 'Cookie' }))

    await vault.merge(pushedRecords, { isPendingSync: false })

    expect(vault.getPendingRecords()).toMatchObject([{ name: 'Cookie' }])
  })

  it('survives compaction', async () => {
    const { vault, ports } = await launchServices({ records: [buildPet()] })
    await vault.merge([buildVaccine()], { isPendingSync: false })

    await vault.compact()

    expect((await openStoredVault(ports)).getPendingRecords()).toMatchObject([{ type: 'pet' }])
  })
})

it('compacts 100 batches into one', async () => {
  const { records, ports } = await launchServices({ records: [buildPet()] })

  for (let index = 0; index < 99; index += 1) await records.saveRecord(buildWeight())
  await flushPromises()

  expect(ports.storage.getBatchKeys()).toHaveLength(1)
})
