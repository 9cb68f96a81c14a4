import { createExportRequest, DEFAULT_SECTIONS } from '@/domain/export/export_request'
import { DISCLAIMER } from '@/domain/settings/disclaimer'
import {
  buildMedication,
  buildVaccine,
  buildVet,
  buildVisit,
  buildWeight,
} from '../../../../test/support/builders'
import { buildHistory, CONTEXT, extractBodyText } from '../../../../test/support/export_helpers'
import { renderReportPage } from './report_page'

function renderHtml(kind, { records, pet, ...requestFields } = {}) {
  return renderReportPage({
    request: { ...createExportRequest(kind, 'biscuit'), ...requestFields },
    history: buildHistory(records, pet),
    context: CONTEXT,
    attachments: [],
    fonts: { regular: '', semibold: '' },
    dataUrisByPath: new Map(),
  })
}

const renderText = (kind, options) => extractBodyText(renderHtml(kind, options))

const FULL_HISTORY = {
  pet: { insurer: 'Northfield', policyNo: 'NP-447', feedingNotes: 'Salmon kibble' },
  records: [
    buildVet(),
    buildVaccine(),
    buildMedication(),
    buildVisit({ costCents: 18_600 }),
    buildWeight({ date: '2026-03-01', grams: 4100 }),
    buildWeight(),
  ],
}

it.each(['boardingKit', 'sitterPack', 'clinicPack'])('prints the disclaimer in %s', (kind) => {
  expect(renderText(kind)).toContain(DISCLAIMER)
})

describe('the boarding kit', () => {
  it('puts the health alerts directly after the header', () => {
    const text = renderText('boardingKit', { pet: { allergies: 'Chicken', conditions: 'Asthma' } })

    expect(text).toContain('Prepared Jan 9, 2027 Allergies Chicken Conditions Asthma')
  })

  it.each(['Allergies', 'Microchip', 'Insurance', 'Vaccines', 'Feeding', 'Owner', 'Emergency vet'])(
    'prints a blank %s as "Not recorded"',
    (label) => {
      expect(renderText('boardingKit')).toContain(`${label} Not recorded`)
    },
  )

  it.each([
    ['2027-01-20', 'Current'],
    ['2027-01-08', 'Expired'],
    [undefined, 'Expiry unknown'],
  ])('prints a dose with expiry %s as %s', (expiresOn, expectedStatus) => {
    const text = renderText('boardingKit', { records: [buildVaccine({ expiresOn, lotNo: '7' })] })

    expect(text).toContain(`Lot 7 ${expectedStatus}`)
  })

  it('marks a dose that expires before the pick-up date', () => {
    const text = renderText('boardingKit', { records: [buildVaccine()], pickUpOn: '2027-07-01' })

    expect(text).toContain('Expires before pick-up')
  })

  it('omits a superseded dose', () => {
    const records = [buildVaccine({ givenOn: '2023-06-15' }), buildVaccine()]

    expect(renderText('boardingKit', { records })).not.toContain('2023')
  })

  it.each([{ active: false }, { endOn: '2027-01-08' }])(
    'omits a medication with %j (F9)',
    (fields) => {
      const records = [buildMedication(fields)]

      expect(renderText('boardingKit', { records })).not.toContain('Apoquel')
    },
  )

  it("prints a medication's instructions verbatim", () => {
    const records = [buildMedication({ instructions: '½ tablet if <5 kg' })]

    expect(renderText('boardingKit', { records })).toContain('5.4 mg Daily ½ tablet if <5 kg')
  })

  it('says when the photo is not on this device', () => {
    const pet = { photoPath: 'files/photo.jpg' }

    expect(renderText('boardingKit', { pet })).toContain('Photo not downloaded')
  })
})

describe('the sitter pack', () => {
  it.each(['$186.00', 'NP-447'])('omits %s by default', (text) => {
    expect(renderHtml('sitterPack', FULL_HISTORY)).not.toContain(text)
  })

  it.each([
    ['costs', '$186.00'],
    ['policyNumber', 'NP-447'],
  ])('prints the section %s once it is switched on', (section, expectedText) => {
    const sections = [...DEFAULT_SECTIONS.sitterPack, section]

    expect(renderText('sitterPack', { ...FULL_HISTORY, sections })).toContain(expectedText)
  })
})

describe('the clinic history', () => {
  const TEXT_BY_SECTION = Object.entries({
    contacts: 'Harbor Animal Hospital',
    medications: 'Apoquel',
    vaccines: 'Rabies',
    visits: 'Checkup',
    costs: '$186.00',
    weight: '4.1 kg',
    care: 'Salmon kibble',
    policyNumber: 'NP-447',
  })

  it.each(TEXT_BY_SECTION)('prints the section %s by default', (_, expectedText) => {
    expect(renderText('clinicPack', FULL_HISTORY)).toContain(expectedText)
  })

  it.each(TEXT_BY_SECTION)('omits the section %s once it is switched off', (section, text) => {
    const sections = DEFAULT_SECTIONS.clinicPack.filter((candidate) => candidate !== section)

    expect(renderHtml('clinicPack', { ...FULL_HISTORY, sections })).not.toContain(text)
  })

  it('lists a stopped medication as past', () => {
    const records = [buildMedication({ active: false })]

    expect(renderText('clinicPack', { records })).toMatch(/Past medications .* Apoquel/)
  })

  it('lists a superseded dose as earlier', () => {
    const records = [buildVaccine({ givenOn: '2023-06-15' }), buildVaccine()]

    expect(renderText('clinicPack', { records })).toMatch(/Earlier doses .* Rabies Jun 15, 2023/)
  })

  it('plots one point for each weight', () => {
    const [, points] = /<polyline points="(.*?)"/.exec(renderHtml('clinicPack', FULL_HISTORY))

    expect(points.split(' ')).toHaveLength(2)
  })
})
