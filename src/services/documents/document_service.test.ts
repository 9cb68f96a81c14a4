import { getContentPaths } from '@/domain/documents/document'
import {
  createPickedFile,
  createPickedUris,
  listFiles,
  listVaultFiles,
} from '../../../test/fakes/document_fakes'
import { buildOcrPage } from '../../../test/fakes/scan_fakes'
import { buildPet, buildVaccine } from '../../../test/support/builders'
import {
  flushPromises,
  launchServices,
  readStoredRecords,
  relaunchServices,
} from '../../../test/support/launch_services'

const DETAILS = { petId: 'biscuit', title: 'Blood panel', tag: 'vetRecord' }

async function launchWithStagedPhotos(photoCount, options = {}) {
  const services = await launchServices({ records: [buildPet()], ...options })
  const area = services.documents.createStagingArea()
  const photoUris = await createPickedUris(services.ports, photoCount)
  await area.addImages(photoUris)
  return { ...services, area, photoUris }
}

/** Returns a function that finishes the next OCR call. */
function deferOcr({ ocrReader }) {
  let resolvePage
  ocrReader.read.mockReturnValueOnce(new Promise((resolve) => (resolvePage = resolve)))
  return () => {
    resolvePage(buildOcrPage([['Total T4']]))
    return flushPromises()
  }
}

describe('adding a document', () => {
  it('stores its photos in page order', async () => {
    const { documents, area, ports, photoUris } = await launchWithStagedPhotos(3)

    const document = await documents.addDocument(DETAILS, area)

    const contents = await Promise.all(
      getContentPaths(document).map((path) => ports.documentFiles.readText(path)),
    )
    expect(contents).toEqual(photoUris.map((uri) => `JPEG of ${uri}`))
  })

  it('includes a photo that is still being encoded', async () => {
    const { documents, area, ports } = await launchWithStagedPhotos(1)
    void area.addImages(await createPickedUris(ports, 1))

    expect(await documents.addDocument(DETAILS, area)).toMatchObject({ pages: 2 })
  })

  it("stores a PDF's page count", async () => {
    const { documents, area, ports } = await launchWithStagedPhotos(0)
    await area.addPickedFile(await createPickedFile(ports, 'history.pdf', 'PDF with 120 pages'))

    expect(await documents.addDocument(DETAILS, area)).toMatchObject({
      mime: 'application/pdf',
      pages: 120,
    })
  })

  it('leaves no vault file when the free tier refuses it', async () => {
    const { documents, area, ports } = await launchWithStagedPhotos(2, { tier: 'free' })

    await expect(documents.addDocument(DETAILS, area)).rejects.toMatchObject({
      denial: 'paidFeature',
    })

    expect(listVaultFiles(ports)).toEqual([])
  })

  it('can be repeated after a failed write', async () => {
    const { documents, area, ports } = await launchWithStagedPhotos(2)
    ports.storage.failsWrites = true
    await expect(documents.addDocument(DETAILS, area)).rejects.toThrow('write failure')
    ports.storage.failsWrites = false

    const document = await documents.addDocument(DETAILS, area)

    expect(listFiles(ports)).toEqual(getContentPaths(document))
  })

  it('erases its staged files at the launch after a termination', async () => {
    const { ports } = await relaunchServices(await launchWithStagedPhotos(2))

    expect(listFiles(ports)).toEqual([])
  })

  it('erases its vault files at the launch after a termination before the write', async () => {
    const services = await launchWithStagedPhotos(2)
    jest.spyOn(services.ports.storage, 'setItem').mockReturnValueOnce(new Promise(jest.fn()))
    void services.documents.addDocument(DETAILS, services.area)
    await flushPromises()

    const { ports } = await relaunchServices(services)

    expect(listFiles(ports)).toEqual([])
  })

  it('keeps its vault files at the launch after a termination just after the write', async () => {
    const services = await launchWithStagedPhotos(2)
    jest.spyOn(services.ports.cacheFiles, 'removeFile').mockReturnValueOnce(new Promise(jest.fn()))
    void services.documents.addDocument(DETAILS, services.area)
    await flushPromises()

    const { ports } = await relaunchServices(services)

    expect(listVaultFiles(ports)).toHaveLength(2)
  })
})

describe('OCR text', () => {
  it('is recognized at the first search after a termination', async () => {
    const services = await launchWithStagedPhotos(1)
    deferOcr(services.ports)
    const document = await services.documents.addDocument(DETAILS, services.area)
    const { documents, vault, ports } = await relaunchServices(services)
    const finishOcr = deferOcr(ports)

    await documents.readTexts([document])
    await finishOcr()

    const textsById = await documents.readTexts([vault.getRecord(document.id)])
    expect(textsById.get(document.id).original).toBe('Total T4')
  })

  it('is not recognized again at each search of a photo without text', async () => {
    const { documents, area, ports } = await launchWithStagedPhotos(1)
    const document = await documents.addDocument(DETAILS, area)

    await documents.readTexts([document])
    await flushPromises()

    expect(ports.ocrReader.read).toHaveBeenCalledTimes(1)
  })

  it('does not restore a document that another device deleted meanwhile', async () => {
    const { documents, vault, area, ports } = await launchWithStagedPhotos(1)
    const finishOcr = deferOcr(ports)
    const { id, type } = await documents.addDocument(DETAILS, area)
    ports.clock.advanceBy(1000)
    const tombstone = vault.stampEdit({ id, type, deletedAt: ports.clock.now() })
    ports.clock.advanceBy(1000)
    await finishOcr()

    await vault.merge([tombstone], { isPendingSync: false })

    expect(await readStoredRecords(ports, 'document')).toEqual([])
  })

  it('does not undo a rename made while it was being recognized', async () => {
    const { documents, area, ports } = await launchWithStagedPhotos(1)
    const finishOcr = deferOcr(ports)
    const { id } = await documents.addDocument(DETAILS, area)

    await documents.updateDetails(id, { title: 'Thyroid', tag: 'other' })
    await finishOcr()

    expect(await readStoredRecords(ports, 'document')).toMatchObject([
      { title: 'Thyroid', ocrTextPath: expect.any(String) },
    ])
  })

  it('is discarded when its document was deleted meanwhile', async () => {
    const { documents, records, area, ports } = await launchWithStagedPhotos(1)
    const finishOcr = deferOcr(ports)
    const { id } = await documents.addDocument(DETAILS, area)

    await records.deleteRecord(id)
    await finishOcr()

    expect(listFiles(ports)).toEqual([])
  })

  it('does not copy its document into a vault that is being opened', async () => {
    const { documents, settings, vault, area, ports } = await launchWithStagedPhotos(1)
    const finishOcr = deferOcr(ports)
    await documents.addDocument(DETAILS, area)
    jest.spyOn(ports.storage, 'getAllKeys').mockImplementationOnce(() => finishOcr().then(() => []))

    await settings.update({ openVault: { name: 'family', role: 'member' } })
    await vault.open('family')
    await flushPromises()

    expect(vault.getAllRecords()).toEqual([])
  })

  it('can fail without losing the document', async () => {
    const { documents, area, ports } = await launchWithStagedPhotos(1)
    ports.ocrReader.read.mockRejectedValue(new Error('OCR failed'))

    await documents.addDocument(DETAILS, area)
    await flushPromises()

    expect(await readStoredRecords(ports, 'document')).toHaveLength(1)
  })
})

describe('300 documents with 10 kB of OCR text each, after a restart', () => {
  const text = 'Rabies 1Y '.repeat(1000)
  let services

  beforeAll(async () => {
    const firstLaunch = await launchServices({ records: [buildPet()] })
    const { documents, ports } = firstLaunch
    ports.ocrReader.read.mockResolvedValue(buildOcrPage([[text]]))
    for (const uri of await createPickedUris(ports, 300)) {
      const area = documents.createStagingArea()
      await area.addImages([uri])
      await documents.addDocument(DETAILS, area)
    }
    await flushPromises()
    services = await relaunchServices(firstLaunch)
  })

  it('are all present with their text (F17)', async () => {
    const textsById = await services.documents.readTexts(
      await readStoredRecords(services.ports, 'document'),
    )

    expect([...textsById.values()].filter(({ original }) => original === text)).toHaveLength(300)
  })

  it('need no stored value over 1 MB (F17)', () => {
    const byteCounts = [...services.ports.storage.values.values()].map((value) =>
      Buffer.byteLength(value),
    )

    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000)
  })
})

describe('saving a vaccine', () => {
  it('needs no paid tier without a certificate', async () => {
    const { documents, area, ports } = await launchWithStagedPhotos(0, { tier: 'free' })

    await documents.saveVaccineWithCertificate(buildVaccine(), area)

    expect(await readStoredRecords(ports, 'vaccine')).toHaveLength(1)
  })

  it('stores no vaccine when its certificate is refused', async () => {
    const { documents, area, ports } = await launchWithStagedPhotos(1, { tier: 'free' })

    await expect(documents.saveVaccineWithCertificate(buildVaccine(), area)).rejects.toThrow(
      'paidFeature',
    )

    expect(await readStoredRecords(ports, 'vaccine')).toEqual([])
  })
})

describe('sharing', () => {
  it.each([
    [1, 'Blood panel', 'Blood panel.jpg', 'image/jpeg'],
    [1, '../T4: 6/8', 'T4 6 8.jpg', 'image/jpeg'],
    [3, 'Blood panel', 'Blood panel.pdf', 'application/pdf'],
  ])('hands over %d photos titled "%s" as "%s"', async (photoCount, title, fileName, mime) => {
    const { documents, area, ports } = await launchWithStagedPhotos(photoCount)
    const document = await documents.addDocument({ ...DETAILS, title }, area)

    await documents.shareDocument(document)

    expect(ports.shareSheet.shareFile).toHaveBeenCalledWith(
      `file:///cache/shared_document/${fileName}`,
      mime,
    )
  })
})
