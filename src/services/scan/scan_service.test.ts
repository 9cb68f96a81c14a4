import { createReview } from '@/domain/scan/review/review'
import { createPickedUris, listVaultFiles } from '../../../test/fakes/document_fakes'
import { buildCat, buildPet } from '../../../test/support/builders'
import { launchServices, readStoredRecords } from '../../../test/support/launch_services'
import {
  buildCertificatePage,
  buildFlaggedField,
  buildParsedScan,
  buildParsedVaccine,
  buildParsedVisit,
  buildReviewContext,
} from '../../../test/support/scan_builders'

async function launchWithThreePages(tier = 'paid') {
  const services = await launchServices({ tier, records: [buildPet(), buildCat()] })
  const area = services.documents.createStagingArea()
  await area.addImages(await createPickedUris(services.ports, 3))
  return { ...services, area }
}

function buildConfirmedScan(vaccineFields) {
  const context = buildReviewContext()
  const parsedScan = buildParsedScan({
    vaccines: [buildParsedVaccine(vaccineFields)],
    visit: buildParsedVisit(),
  })
  return { pages: [buildCertificatePage()], review: createReview(parsedScan, context), context }
}

const createReadOptions = (controller = new AbortController()) => ({
  signal: controller.signal,
  onProgress: jest.fn(),
})

describe('readScan', () => {
  it('reports progress before each page', async () => {
    const { scan, area } = await launchWithThreePages()
    const options = createReadOptions()

    await scan.readScan(area, options)

    expect(options.onProgress.mock.calls).toEqual([[0], [1], [2]])
  })

  it('reads no further page after an abort', async () => {
    const { scan, area, ports } = await launchWithThreePages()
    const controller = new AbortController()
    ports.ocrReader.read.mockImplementation(async () => {
      controller.abort()
      return buildCertificatePage()
    })

    await scan.readScan(area, createReadOptions(controller))

    expect(ports.ocrReader.read).toHaveBeenCalledTimes(1)
  })

  it('is refused on the free tier', async () => {
    const { scan, area } = await launchWithThreePages('free')

    await expect(scan.readScan(area, createReadOptions())).rejects.toMatchObject({
      denial: 'paidFeature',
    })
  })
})

describe('saveScan', () => {
  it('writes the records with their document as one batch', async () => {
    const { scan, area, ports } = await launchWithThreePages()
    const earlierKeys = ports.storage.getBatchKeys()

    await scan.saveScan(area, buildConfirmedScan())

    const newKeys = ports.storage.getBatchKeys().filter((key) => !earlierKeys.includes(key))
    expect(newKeys.map((key) => JSON.parse(ports.storage.values.get(key)).records)).toMatchObject([
      [{ type: 'document', pages: 3 }, { type: 'vaccine' }, { type: 'visit' }],
    ])
  })

  it('stores the recognized text for search', async () => {
    const { scan, documents, area, ports } = await launchWithThreePages()

    await scan.saveScan(area, buildConfirmedScan())

    const [text] = (await documents.readTexts(await readStoredRecords(ports, 'document'))).values()
    expect(text.original).toContain('Dr. Okafor')
  })

  it('leaves no vault file when the write fails', async () => {
    const { scan, area, ports } = await launchWithThreePages()
    ports.storage.failsWrites = true

    await expect(scan.saveScan(area, buildConfirmedScan())).rejects.toThrow('write failure')

    expect(listVaultFiles(ports)).toEqual([])
  })

  it('refuses a review with an unanswered flag', async () => {
    const { scan, area } = await launchWithThreePages()
    const uncheckedScan = buildConfirmedScan({ expiresOn: buildFlaggedField('2027-06-15') })

    await expect(scan.saveScan(area, uncheckedScan)).rejects.toThrow('unresolved fields: expiresOn')
  })

  it('is refused on the free tier', async () => {
    const { scan, area } = await launchWithThreePages('free')

    await expect(scan.saveScan(area, buildConfirmedScan())).rejects.toMatchObject({
      denial: 'paidFeature',
    })
  })
})
