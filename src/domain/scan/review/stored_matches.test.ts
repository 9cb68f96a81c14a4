import {
  buildCustomReminder,
  buildMedication,
  buildVaccine,
  buildVisit,
  buildWeight,
} from '../../../../test/support/builders'
import {
  buildAmbiguousField,
  buildField,
  buildParsedMedication,
  buildParsedScan,
  buildParsedVaccine,
  buildParsedVisit,
  buildParsedWeight,
  buildReviewContext,
} from '../../../../test/support/scan_builders'
import { createReview, selectPet } from './review'
import { findStoredMatch } from './stored_matches'

const buildVaccineScan = (fields) => ({ vaccines: [buildParsedVaccine(fields)] })
const buildMedicationScan = (fields) => ({ medications: [buildParsedMedication(fields)] })
const dueOnlyScan = buildVaccineScan({ givenOn: buildField() })

function findMatch(scan, ...records) {
  const context = buildReviewContext({ records })
  return findStoredMatch(createReview(buildParsedScan(scan), context).items[0], 'biscuit', context)
}

describe('findStoredMatch', () => {
  it.each([
    ['the same dose', buildVaccineScan(), buildVaccine()],
    [
      'a dose under its brand name',
      buildVaccineScan({ name: buildField('IMRAB 3') }),
      buildVaccine(),
    ],
    [
      'a dose that matches one reading of its date',
      buildVaccineScan({ givenOn: buildAmbiguousField('2026-05-01', '2026-01-05') }),
      buildVaccine({ givenOn: '2026-01-05' }),
    ],
    ["a due date that is a stored dose's expiry", dueOnlyScan, buildVaccine()],
    [
      'a due date that has a reminder',
      dueOnlyScan,
      buildCustomReminder({ title: 'Rabies', dueOn: '2027-06-15' }),
    ],
    [
      'a visit with the same cost',
      { visit: buildParsedVisit() },
      buildVisit({ reason: 'Exam', costCents: 124_950 }),
    ],
    [
      'a weight that differs by rounding',
      { weight: buildParsedWeight() },
      buildWeight({ grams: 4354 }),
    ],
    [
      'the same medication in capitals',
      buildMedicationScan({ name: buildField('APOQUEL') }),
      buildMedication(),
    ],
  ])('reports %s as a duplicate', (_description, scan, storedRecord) => {
    expect(findMatch(scan, storedRecord)).toBe('duplicate')
  })

  it('reports a combination that is stored as separate doses as a duplicate', () => {
    const scan = buildVaccineScan({ name: buildField('C5') })
    const doses = [buildVaccine({ name: 'DHPP' }), buildVaccine({ name: 'Bordetella' })]

    expect(findMatch(scan, ...doses)).toBe('duplicate')
  })

  it.each([
    ['a dose that adds an expiry', buildVaccineScan(), buildVaccine({ expiresOn: undefined })],
    ['a second invoice of one day', { visit: buildParsedVisit() }, buildVisit({ costCents: 900 })],
    [
      'a combination that is stored in part',
      buildVaccineScan({ name: buildField('C5') }),
      buildVaccine({ name: 'C3' }),
    ],
    [
      'a medication that is stored with its strength',
      buildMedicationScan(),
      buildMedication({ name: 'Apoquel (oclacitinib) 5.4 mg' }),
    ],
    [
      'a new refill date',
      buildMedicationScan({ refillOn: buildField('2027-02-01') }),
      buildMedication(),
    ],
  ])('reports %s as similar', (_description, scan, storedRecord) => {
    expect(findMatch(scan, storedRecord)).toBe('similar')
  })

  it.each([
    ['a booster', buildVaccineScan(), buildVaccine({ givenOn: '2025-06-15' })],
    ["another pet's dose", buildVaccineScan(), buildVaccine({ petId: 'moss' })],
    [
      'a new course of a finished medication',
      buildMedicationScan(),
      buildMedication({ startOn: '2025-03-01', endOn: '2025-03-14' }),
    ],
  ])('finds no match for %s', (_description, scan, storedRecord) => {
    expect(findMatch(scan, storedRecord)).toBeUndefined()
  })
})

describe('a duplicate', () => {
  const context = buildReviewContext({ records: [buildVaccine()] })
  const review = createReview(buildParsedScan(buildVaccineScan()), context)

  it('starts left out', () => {
    expect(review.items).toMatchObject([{ isIncluded: false }])
  })

  it('is included when the user selects a pet that lacks the record', () => {
    expect(selectPet(review, 'moss', context).items).toMatchObject([{ isIncluded: true }])
  })
})
