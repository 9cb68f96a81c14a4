import { join } from 'node:path'
import fc from 'fast-check'
import { parseScan } from '@/domain/scan/parser/parse_scan'
import { readScanCases } from '../../scripts/scan_cases'
import { assertProperty } from '../support/property'
import { createOcrPage, parsePages, parseText, transformPage } from '../support/scan_pages'

const RUN_COUNT = 100
const CASES = readScanCases(join(__dirname, '../fixtures/scans/reference'))
const CASE_TEXTS = CASES.flatMap(({ input }) => input.pages[0].lines.map(({ text }) => text))

const INVOICE = createOcrPage(`
  Larkfield Animal Hospital
  Invoice                              Date: 10/21/2026
  Patient: Biscuit                     Weight: 31.8 lbs
  Description              Lot         Amount
  Wellness examination                 $168.00
  DA2PP vaccine            0212184     $38.50
  Leptospirosis vaccine    66021       $9.00
  Total                                $215.50
  Reminders
  DA2PP vaccine                        10/21/2029
  Leptospirosis                        10/21/2027
  Heartworm test                       6/18/2027
  Rabies                               4/22/2028`)

const caseIndexArbitrary = fc.nat(CASES.length - 1)
const fractionArbitrary = fc.nat(1000).map((value) => value / 1000)

function createLineArbitrary(numberArbitrary, heightArbitrary = numberArbitrary) {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(fc.constantFrom(...CASE_TEXTS), { maxLength: 3 }).map((texts) => texts.join(' ')),
  )
  return fc.record({
    text: textArbitrary,
    confidence: numberArbitrary,
    box: fc.record({
      x: numberArbitrary,
      y: numberArbitrary,
      width: numberArbitrary,
      height: heightArbitrary,
    }),
  })
}

/** A field's source is a box in the photo, which moves with the photo. */
function omitSources(scan) {
  return JSON.parse(JSON.stringify(scan, (key, value) => (key === 'source' ? undefined : value)))
}

describe('parseScan', () => {
  it.each([
    ['any numbers', createLineArbitrary(fc.double())],
    ['plausible numbers', createLineArbitrary(fractionArbitrary, fc.constant(0.02))],
  ])('never throws on lines with %s', (_, lineArbitrary) => {
    const pageArbitrary = fc.record({
      lines: fc.array(lineArbitrary, { maxLength: 40, size: 'max' }),
    })

    assertProperty(
      fc.property(fc.array(pageArbitrary, { maxLength: 3 }), (pages) => {
        expect(() => parsePages(pages)).not.toThrow()
      }),
      RUN_COUNT,
    )
  })

  it('gives the same result for any order of lines', () => {
    const shuffledCaseArbitrary = caseIndexArbitrary.chain((index) => {
      const { lines } = CASES[index].input.pages[0]
      return fc.tuple(fc.constant(index), fc.shuffledSubarray(lines, { minLength: lines.length }))
    })

    assertProperty(
      fc.property(shuffledCaseArbitrary, ([index, lines]) => {
        const { input } = CASES[index]

        expect(parseScan({ ...input, pages: [{ lines }] })).toEqual(parseScan(input))
      }),
      RUN_COUNT,
    )
  })

  it('gives the same result at any scale', () => {
    assertProperty(
      fc.property(caseIndexArbitrary, fc.integer({ min: 20, max: 100 }), (index, percent) => {
        const { input } = CASES[index]
        const pages = [transformPage(input.pages[0], 0, percent / 100)]

        expect(omitSources(parseScan({ ...input, pages }))).toEqual(omitSources(parseScan(input)))
      }),
      RUN_COUNT,
    )
  })

  it('gives the same result at any tilt up to 10 degrees', () => {
    assertProperty(
      fc.property(fc.integer({ min: -100, max: 100 }), (tenthsOfDegree) => {
        const page = transformPage(INVOICE, tenthsOfDegree / 10)

        expect(omitSources(parsePages([page]))).toEqual(omitSources(parsePages([INVOICE])))
      }),
      RUN_COUNT,
    )
  })

  it('preselects no other pet when OCR loses a line', () => {
    assertProperty(
      fc.property(caseIndexArbitrary, fractionArbitrary, (index, position) => {
        const { input } = CASES[index]
        const { petId } = parseScan(input).pet
        const pets = input.pets.filter(({ id }) => id !== petId)
        const lines = [...input.pages[0].lines]
        lines.splice(Math.floor(position * lines.length), 1)

        expect(parseScan({ ...input, pets, pages: [{ lines }] }).pet.status).not.toBe('matched')
      }),
      RUN_COUNT,
    )
  })

  it('flags every ambiguous date', () => {
    const dateArbitrary = fc
      .tuple(
        fc.uniqueArray(fc.integer({ min: 1, max: 12 }), { minLength: 2, maxLength: 2 }),
        fc.constantFrom('25', '2026', '2027'),
        fc.constantFrom('/', '-', '.'),
      )
      .map(([dayAndMonth, year, separator]) => [...dayAndMonth, year].join(separator))
    const labelArbitrary = fc.constantFrom('Rabies given ', 'Vaccine  Date given\nRabies   ')
    const localeArbitrary = fc.constantFrom('en-US', 'en-GB', 'de-DE', 'ja-JP')

    assertProperty(
      fc.property(labelArbitrary, dateArbitrary, localeArbitrary, (label, date, locale) => {
        const [vaccine] = parseText(label + date, { locale }).vaccines

        expect(vaccine.givenOn.flagReason).toBe('ambiguousDate')
      }),
      RUN_COUNT,
    )
  })
})
