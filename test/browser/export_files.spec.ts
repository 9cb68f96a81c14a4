import { expect, test } from '@playwright/test'
import { extractText } from 'unpdf'
import { createExportRequest, DEFAULT_SECTIONS } from '@/domain/export/export_request'
import { createChromiumPorts } from '../../scripts/export_samples/chromium_ports'
import {
  buildExportBytes,
  createSampleContext,
  createSampleHistory,
} from '../../scripts/export_samples/sample_exports'
import { SAMPLE_PHOTO_PATH, writeSampleFiles } from '../../scripts/export_samples/sample_files'
import { TODAY } from './support/app_driver'

// The app's pages, printed by Chromium and read back by PDF.js.

test.use({ offline: true })

let ports

test.beforeEach(async ({ page }) => {
  ports = createChromiumPorts(page)
  await writeSampleFiles(page, ports.documentFiles)
})

function printPdf(kind, { pet, hasLongHistory, regionCode = 'US', ...requestFields } = {}) {
  const history = createSampleHistory(TODAY, hasLongHistory)
  return buildExportBytes(ports, {
    request: { ...createExportRequest(kind, history.pet.id), ...requestFields },
    history: { ...history, pet: { ...history.pet, ...pet } },
    context: { ...createSampleContext(TODAY), regionCode },
  })
}

async function readPdf(kind, options) {
  return extractText(await printPdf(kind, options), { mergePages: true })
}

for (const kind of ['boardingKit', 'sitterPack']) {
  for (const regionCode of ['US', 'GB']) {
    test(`${kind} of a 15-year-old pet is one page in ${regionCode}`, async () => {
      const { totalPages } = await readPdf(kind, { regionCode, hasLongHistory: true })

      expect(totalPages).toBe(1)
    })
  }
}

for (const typedText of ['Пушок', '<2 kg & thin']) {
  test(`"${typedText}" is printed as typed (F18)`, async () => {
    const { text } = await readPdf('boardingKit', { pet: { careNotes: typedText } })

    expect(text).toContain(typedText)
  })
}

// A PDF has no text for a script that the machine has no font for, so this reads the printed page.
test('"もち" is printed as typed (F18)', async ({ page }) => {
  await printPdf('boardingKit', { pet: { careNotes: 'もち' } })

  await expect(page.getByRole('cell', { name: 'もち', exact: true })).toBeVisible()
})

test("an offline boarding kit embeds the pet's photo (F19)", async () => {
  const photo = await ports.documentFiles.readBytes(SAMPLE_PHOTO_PATH)

  const pdf = await printPdf('boardingKit')

  expect(Buffer.from(pdf).includes(photo)).toBe(true)
})

test('a note of 10,000 characters loses no word across pages', async () => {
  const words = Array.from({ length: 1250 }, (_, index) => `abc${1000 + index}`)

  const { text } = await readPdf('boardingKit', { pet: { careNotes: words.join(' ') } })

  expect(text.match(/abc\d{4}/g)).toEqual(words)
})

test('each certificate photo takes one page', async () => {
  const sections = [...DEFAULT_SECTIONS.boardingKit, 'certificates']

  const { totalPages } = await readPdf('boardingKit', { sections })

  expect(totalPages).toBe(3)
})
