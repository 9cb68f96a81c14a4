import fc from 'fast-check'
import { strFromU8 } from 'fflate'
import { createExportRequest, DEFAULT_SECTIONS } from '@/domain/export/export_request'
import { getExportBaseName, nameAttachmentFiles } from '@/domain/export/file_names'
import { renderExportHtml, writeExportFile } from '@/services/export/export_files'
import { createExportJob } from '@/services/export/export_job'
import { buildVaccineCard } from '@/services/wallet/card_builder'
import { createFakePorts } from '../fakes/fake_ports'
import {
  buildCat,
  buildDocument,
  buildMedication,
  buildVaccine,
  buildVet,
  buildVisit,
  buildWeight,
} from '../support/builders'
import { buildHistory, CONTEXT } from '../support/export_helpers'
import { assertProperty } from '../support/property'

const RECORD_BUILDERS = [buildVaccine, buildVisit, buildMedication, buildWeight, buildDocument]

const requests = fc.constantFrom(
  { kind: 'boardingKit', sections: [...DEFAULT_SECTIONS.boardingKit, 'certificates'] },
  createExportRequest('sitterPack', 'biscuit'),
  createExportRequest('clinicPack', 'biscuit'),
)

const userTexts = fc.string({
  minLength: 1,
  unit: fc.oneof(
    fc.constantFrom(
      '<b>',
      '</style>',
      '</title>',
      '"',
      '&amp;',
      '../',
      '\\',
      ':',
      '\0',
      '🐶'.repeat(70),
    ),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 2 }),
  ),
})

function createRecordLists(petId) {
  const record = fc
    .tuple(fc.constantFrom(...RECORD_BUILDERS), fc.integer({ min: 2010, max: 2026 }))
    .map(([buildRecord, year]) => {
      const date = `${year}-05-01`
      const filePath = `files/${petId}.jpg`
      return buildRecord({ petId, date, givenOn: date, filePath, tag: 'vaccineCert' })
    })
  return fc.array(record)
}

function createJob(ports, request, history) {
  return createExportJob(ports.documentFiles, { request, history, context: CONTEXT })
}

describe("another pet's records", () => {
  async function exportFile(request, records) {
    const ports = createFakePorts()
    for (const petId of ['biscuit', 'moss'])
      await ports.documentFiles.write(`files/${petId}.jpg`, petId)
    const { path } = await writeExportFile(ports, createJob(ports, request, buildHistory(records)))
    return strFromU8(await ports.cacheFiles.readBytes(path), true)
  }

  it('change no byte of an export', () =>
    assertProperty(
      fc.asyncProperty(
        requests,
        createRecordLists('biscuit'),
        createRecordLists('moss'),
        async (request, records, otherRecords) => {
          const file = await exportFile(request, [...records, buildCat(), ...otherRecords])

          expect(file).toBe(await exportFile(request, records))
        },
      ),
    ))

  it('change nothing on a wallet card', () =>
    assertProperty(
      fc.asyncProperty(
        createRecordLists('biscuit'),
        createRecordLists('moss'),
        async (records, otherRecords) => {
          const { documentFiles } = createFakePorts()
          const buildCard = (list) => buildVaccineCard(documentFiles, buildHistory(list), CONTEXT)

          const card = await buildCard([...records, buildCat(), ...otherRecords])

          expect(card).toEqual(await buildCard(records))
        },
      ),
    ))
})

describe("the user's text", () => {
  async function renderTagNames(request, text) {
    const ports = createFakePorts()
    await ports.documentFiles.write('files/1.jpg', 'content')
    const records = [
      buildVet({ id: 'vet', name: text, clinic: text, address: text }),
      buildVaccine({ name: text, lotNo: text, vetId: 'vet' }),
      buildMedication({ name: text, dose: text, instructions: text }),
      buildVisit({ reason: text, notes: text, vetId: 'vet' }),
      buildDocument({ title: text, tag: 'vaccineCert', filePath: 'files/1.jpg' }),
    ]
    const pet = {
      name: text,
      breed: text,
      allergies: text,
      careNotes: text,
      photoPath: 'files/1.jpg',
    }
    const html = await renderExportHtml(
      ports,
      createJob(ports, request, buildHistory(records, pet)),
    )
    return html.match(/<\/?\w*/g)
  }

  it('adds no element to a page', () =>
    assertProperty(
      fc.asyncProperty(requests, userTexts, async (request, text) => {
        expect(await renderTagNames(request, text)).toEqual(await renderTagNames(request, 'plain'))
      }),
    ))
})

describe('a file name', () => {
  function nameFiles(titles) {
    const attachments = titles.map((title) => ({
      document: buildDocument({ title }),
      filePaths: ['files/1.jpg'],
    }))
    return nameAttachmentFiles(attachments).map(({ fileName }) => fileName)
  }

  const fileNames = fc.oneof(
    userTexts.map((title) => nameFiles([title])[0]),
    userTexts.map((name) => `${getExportBaseName({ name }, 'clinicPack', CONTEXT.today)}.zip`),
  )

  it('is one visible path segment', () =>
    assertProperty(
      fc.property(fileNames, (fileName) => {
        expect(fileName).toMatch(/^(?!\.)[^\\/:*?"<>|\0]+$/)
      }),
    ))

  it('fits in 255 bytes', () =>
    assertProperty(
      fc.property(fileNames, (fileName) => {
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255)
      }),
    ))

  it('is unique in its archive, ignoring case', () =>
    assertProperty(
      fc.property(
        fc.array(fc.constantFrom('X-ray', 'x-RAY', 'X-ray (2)', 'X-ray?', '?')),
        (titles) => {
          const lowercaseNames = nameFiles(titles).map((name) => name.toLowerCase())

          expect(new Set(lowercaseNames).size).toBe(titles.length)
        },
      ),
    ))
})
