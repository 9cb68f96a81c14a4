import { strFromU8, unzipSync } from 'fflate'
import { createExportRequest } from '@/domain/export/export_request'
import { buildDocument } from '../../../test/support/builders'
import { readSharedBytes } from '../../../test/support/shared_file'
import { buildHistory, CONTEXT, extractBodyText } from '../../../test/support/export_helpers'
import { launchServices, relaunchServices } from '../../../test/support/launch_services'
import { createExportJob } from './export_job'

const TWO_PAGE_DOCUMENT = {
  records: [
    buildDocument({ tag: 'vaccineCert', filePath: 'files/1.jpg', extraPagePaths: ['files/2.jpg'] }),
  ],
  files: { 'files/1.jpg': 'first page', 'files/2.jpg': 'second page' },
}

async function prepareExport(
  kind,
  { records, files = {}, regionCode = 'US', ...requestFields } = {},
) {
  const services = await launchServices()
  const { documentFiles } = services.ports
  for (const [path, content] of Object.entries(files)) await documentFiles.write(path, content)
  const job = createExportJob(documentFiles, {
    request: { ...createExportRequest(kind, 'biscuit'), ...requestFields },
    history: buildHistory(records),
    context: { ...CONTEXT, regionCode },
  })
  return { ...services, job }
}

async function shareExport(kind, options) {
  const services = await prepareExport(kind, options)
  await services.exports.shareExport(services.job)
  return services
}

it.each([
  ['boardingKit', 'Biscuit - Boarding kit - 2027-01-09.pdf', 'application/pdf'],
  ['sitterPack', 'Biscuit - Care sheet - 2027-01-09.pdf', 'application/pdf'],
  ['clinicPack', 'Biscuit - Medical history - 2027-01-09.zip', 'application/zip'],
])('shares %s as "%s"', async (kind, fileName, mimeType) => {
  const { ports } = await shareExport(kind)

  expect(ports.shareSheet.shareFile).toHaveBeenCalledWith(
    `file:///cache/exports/${fileName}`,
    mimeType,
  )
})

it.each([
  ['US', { width: 612, height: 792 }],
  ['CA', { width: 612, height: 792 }],
  ['GB', { width: 595, height: 842 }],
])('prints in region %s on %j', async (regionCode, expectedSize) => {
  const { ports } = await shareExport('boardingKit', { regionCode })

  expect(ports.pdfPrinter.printToFile.mock.lastCall[1]).toMatchObject(expectedSize)
})

it('prints the HTML of the preview', async () => {
  const { exports, job, ports } = await shareExport('boardingKit')

  expect(ports.pdfPrinter.printToFile.mock.lastCall[0]).toBe(await exports.renderPreview(job))
})

it('opens one share sheet for a double tap', async () => {
  const { exports, job, ports } = await prepareExport('boardingKit')

  await Promise.all([exports.shareExport(job), exports.shareExport(job)])

  expect(ports.shareSheet.shareFile).toHaveBeenCalledTimes(1)
})

it('can share again after a failure', async () => {
  const { exports, job, ports } = await prepareExport('boardingKit')
  ports.pdfPrinter.printToFile.mockRejectedValueOnce(new Error('Simulated print failure'))
  await exports.shareExport(job).catch(() => undefined)

  await exports.shareExport(job)

  expect(ports.shareSheet.shareFile).toHaveBeenCalledTimes(1)
})

it('removes shared files at the next launch', async () => {
  const { ports } = await relaunchServices(await shareExport('clinicPack'))

  expect(ports.cacheFiles.listPaths()).toEqual([])
})

it('appends every page of a certificate', async () => {
  const { exports, job } = await prepareExport('boardingKit', {
    ...TWO_PAGE_DOCUMENT,
    sections: ['certificates'],
  })

  const html = await exports.renderPreview(job)

  const images = [...html.matchAll(/image\/jpeg;base64,(.*?)"/g)].map(([, base64]) => atob(base64))
  expect(images).toEqual(['first page', 'second page'])
})

describe('the clinic pack', () => {
  const HISTORY_NAME = 'Biscuit - Medical history - 2027-01-09.pdf'

  async function readEntries(options) {
    const { ports } = await shareExport('clinicPack', options)
    const entries = Object.entries(unzipSync(readSharedBytes(ports)))
    return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]))
  }

  it('holds each original under a readable name', async () => {
    expect(await readEntries(TWO_PAGE_DOCUMENT)).toEqual({
      [HISTORY_NAME]: expect.any(String),
      'Documents/2026-12-14 Blood panel - page 1.jpg': 'first page',
      'Documents/2026-12-14 Blood panel - page 2.jpg': 'second page',
    })
  })

  it('holds no original once documents are switched off', async () => {
    const entries = await readEntries({ ...TWO_PAGE_DOCUMENT, sections: ['vaccines'] })

    expect(Object.keys(entries)).toEqual([HISTORY_NAME])
  })

  it('tells the clinic about a document that is not downloaded', async () => {
    const entries = await readEntries({ records: [buildDocument()] })

    expect(extractBodyText(entries[HISTORY_NAME])).toContain('Blood panel Vet record Not included')
  })
})
