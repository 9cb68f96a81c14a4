import { createPickedFile, createPickedUris, listFiles } from '../../../test/fakes/document_fakes'
import { createFakePorts } from '../../../test/fakes/fake_ports'
import { createStagingArea } from './staging_area'

const SIZE_LIMIT = 50 * 1024 * 1024

let ports
let area

beforeEach(() => {
  ports = createFakePorts()
  area = createStagingArea(ports)
})

function createPdfContent(byteCount) {
  const content = new Uint8Array(byteCount)
  content.set(Buffer.from('PDF with 3 pages'))
  return content
}

const getStagedPaths = () => area.store.getState().files.map(({ path }) => path)

describe('photos', () => {
  it('replaces the originals with re-encoded pages', async () => {
    await area.addImages(await createPickedUris(ports, 2))

    expect(listFiles(ports)).toEqual([
      expect.stringMatching(/\.jpg$/),
      expect.stringMatching(/\.jpg$/),
    ])
  })

  it('accepts 50 pages', async () => {
    await area.addImages(await createPickedUris(ports, 50))

    expect(getStagedPaths()).toHaveLength(50)
  })

  it('rejects a 51st page', async () => {
    await area.addImages(await createPickedUris(ports, 50))

    await expect(area.addImages(await createPickedUris(ports, 1))).rejects.toMatchObject({
      reason: 'tooManyPages',
    })
  })

  it('keeps only the earlier pages when an image cannot be decoded', async () => {
    await area.addImages(await createPickedUris(ports, 1))
    const earlierPaths = getStagedPaths()
    jest.spyOn(ports.imageEncoder, 'encodeJpeg').mockRejectedValue(new Error('Not an image'))

    await expect(area.addImages(await createPickedUris(ports, 2))).rejects.toMatchObject({
      reason: 'unreadableImage',
    })

    expect(listFiles(ports)).toEqual(earlierPaths)
  })

  it('erases a removed page', async () => {
    await area.addImages(await createPickedUris(ports, 2))
    const [firstPath, secondPath] = getStagedPaths()

    await area.removeFile(firstPath)

    expect(listFiles(ports)).toEqual([secondPath])
  })

  it('leaves no file when it is cleared while photos are pending', async () => {
    const [photoUri, ...pickedUris] = await createPickedUris(ports, 3)

    await Promise.all([
      area.addImages(pickedUris),
      area.addPhoto(Promise.resolve(photoUri)),
      area.clear(),
    ])

    expect(listFiles(ports)).toEqual([])
  })
})

describe('a PDF', () => {
  it('is recognized by its name when its MIME type is generic', async () => {
    const file = await createPickedFile(ports, 'POLICY.PDF', 'PDF with 3 pages')

    await area.addPickedFile({ ...file, mimeType: 'application/octet-stream' })

    expect(area.store.getState().files).toMatchObject([{ mime: 'application/pdf', pageCount: 3 }])
  })

  it('is accepted at exactly 50 MB', async () => {
    await area.addPickedFile(
      await createPickedFile(ports, 'scan.pdf', createPdfContent(SIZE_LIMIT)),
    )

    expect(getStagedPaths()).toHaveLength(1)
  })

  it.each([
    ['tooLarge', () => createPdfContent(SIZE_LIMIT + 1)],
    ['lockedPdf', () => 'Locked PDF'],
    ['unreadablePdf', () => ''],
  ])('leaves no file when it is rejected as %s', async (reason, createContent) => {
    const file = await createPickedFile(ports, 'policy.pdf', createContent())

    await expect(area.addPickedFile(file)).rejects.toMatchObject({ reason })

    expect(listFiles(ports)).toEqual([])
  })
})
