import { buildVaccine, buildVet } from '../../../test/support/builders'
import { buildHistory, CONTEXT } from '../../../test/support/export_helpers'
import { findBoardingGaps, findSitterGaps, findVaccineWarnings } from './boarding_checks'

describe('findBoardingGaps', () => {
  const getLabels = (history) => findBoardingGaps(history).map(({ label }) => label)

  it('reports a blank field', () => {
    expect(getLabels(buildHistory())).toContain('Allergies')
  })

  it('omits a recorded field', () => {
    expect(getLabels(buildHistory([], { allergies: 'None known' }))).not.toContain('Allergies')
  })

  it("accepts the household's emergency vet for a pet that names none", () => {
    expect(getLabels(buildHistory([buildVet()]))).not.toContain('Emergency vet')
  })

  it('reports an owner without a phone number', () => {
    const owner = { id: 'owner-contact', type: 'ownerContact', name: 'Jordan' }

    expect(getLabels(buildHistory([owner]))).toContain('Your contact')
  })
})

describe('findVaccineWarnings', () => {
  it.each([
    ['2027-01-06', undefined, ['Rabies expired on Jan 6']],
    [undefined, undefined, ['Rabies has no expiry date']],
    ['2027-02-02', undefined, []],
    ['2027-02-02', '2027-02-02', []],
    ['2027-02-02', '2027-02-03', ['Rabies expires on Feb 2, before pick-up']],
  ])('for expiry %s with pick-up %s returns %j', (expiresOn, pickUpOn, expectedMessages) => {
    const history = buildHistory([buildVaccine({ expiresOn })])

    const warnings = findVaccineWarnings(history, CONTEXT, pickUpOn)

    expect(warnings.map(({ message }) => message)).toEqual(expectedMessages)
  })

  it('returns nothing for a deceased pet', () => {
    const history = buildHistory([buildVaccine({ expiresOn: '2027-01-06' })], {
      deceasedOn: '2026-12-20',
    })

    expect(findVaccineWarnings(history, CONTEXT)).toEqual([])
  })
})

it("limits a sitter's gaps to what a sitter needs", () => {
  expect(findSitterGaps(buildHistory()).map(({ label }) => label)).toEqual([
    'Your contact',
    'Emergency vet',
    'Backup contact',
    'Allergies',
    'Conditions',
    'Feeding',
    'Care notes',
  ])
})
