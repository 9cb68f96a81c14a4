import { TODAY } from '../../../test/fakes/device_fakes'
import {
  buildCat,
  buildIndex,
  buildPet,
  buildVaccine,
  buildVisit,
} from '../../../test/support/builders'
import { buildWeightLossRecords, buildWeightSeries } from '../../../test/support/insights_setup'
import { toDismissal } from './dismissal'
import { OPTED_OUT_STATE } from './insights_state'
import { getPatternInput } from './pattern_input'
import { getPetInsights } from './pet_insights'

function getInsights(records, { dismissals = [], weightUnit = 'kg' } = {}) {
  const state = { ...OPTED_OUT_STATE, isEnabled: true, dismissals }
  const context = { today: TODAY, locale: 'en-US', weightUnit }
  return getPetInsights(getPatternInput(buildIndex(records), records[0]), state, context).insights
}

function getDogTexts(records) {
  return getInsights([buildPet(), ...records]).map(({ text }) => text)
}

function buildVisits(reason, dates) {
  return dates.map((date) => buildVisit({ reason, date }))
}

describe('a weight insight', () => {
  it.each([
    ['kg', 'from 4.68\u00a0kg to 4.35\u00a0kg'],
    ['lb', 'from 10.32\u00a0lb to 9.59\u00a0lb'],
  ])('is worded in %s', (weightUnit, range) => {
    const [{ text }] = getInsights(buildWeightLossRecords(), { weightUnit })

    expect(text).toBe(`Moss has lost 7% of her weight since June, ${range}.`)
  })

  it.each([
    ['stays dismissed after a similar weight', 4330, 0],
    ['returns after five more percentage points', 4050, 1],
  ])('%s', (_, nextGrams, expectedCount) => {
    const dismissals = getInsights(buildWeightLossRecords()).map(toDismissal)
    const records = [buildCat(), ...buildWeightSeries([4680, 4500, 4350, nextGrams], 80)]

    expect(getInsights(records, { dismissals })).toHaveLength(expectedCount)
  })
})

describe('visit insights', () => {
  const THREE_DATES = ['2026-03-01', '2026-06-01', '2026-12-01']

  it('count different wordings of a complaint together', () => {
    const visits = ['Threw up', 'vomiting again', 'Diarrhoea'].map((reason, index) =>
      buildVisit({ reason, date: THREE_DATES[index] }),
    )

    expect(getDogTexts(visits)).toEqual([
      'Biscuit was seen for stomach trouble 3 times in the last 12 months.',
    ])
  })

  it.each(['Anal glands', '嘔吐'])('quote the unlisted reason %s', (reason) => {
    expect(getDogTexts(buildVisits(reason, THREE_DATES))[0]).toContain(`“${reason}” 3 times`)
  })

  it.each(['Nail trim', 'Kennel cough vaccine', 'Ear recheck', 'Senior checkup'])(
    'ignore the planned care %s',
    (reason) => {
      expect(getDogTexts(buildVisits(reason, THREE_DATES))).toEqual([])
    },
  )

  it('treat visits within two weeks as one episode', () => {
    const visits = buildVisits('Limping', ['2026-12-01', '2026-12-04', '2026-12-12'])

    expect(getDogTexts(visits)).toEqual([])
  })

  it('report a reason in two consecutive summers', () => {
    expect(getDogTexts(buildVisits('Ear infection', ['2025-07-17', '2026-08-02']))).toEqual([
      'Biscuit was seen for “Ear infection” at the same time of year, in July 2025 and August 2026.',
    ])
  })

  it('report a season that spans the new year', () => {
    expect(getDogTexts(buildVisits('Cough', ['2025-12-20', '2027-01-05']))).toHaveLength(1)
  })

  it('report no season for a reason that also occurs outside it', () => {
    const visits = buildVisits('Cough', ['2024-11-01', '2025-03-01', '2025-07-17', '2026-07-20'])

    expect(getDogTexts(visits)).toEqual([])
  })

  it('report no season for an annual exam in another language', () => {
    expect(getDogTexts(buildVisits('Impfung', ['2025-07-17', '2026-07-20']))).toEqual([])
  })

  it('report a rise in frequency', () => {
    const visits = [
      buildVisit({ reason: 'Cut paw', date: '2026-02-01' }),
      buildVisit({ reason: 'Cough', date: '2026-09-01' }),
      buildVisit({ reason: 'Lump', date: '2026-11-01' }),
      buildVisit({ reason: 'Limping', date: '2027-01-02' }),
    ]

    expect(getDogTexts(visits)).toEqual([
      'Apart from routine care, Biscuit had 3 visits in the last 6 months, and 1 in the 12 months before.',
    ])
  })
})

describe('vaccine insights', () => {
  const lapsedDose = buildVaccine({ name: 'C5', givenOn: '2025-06-01', expiresOn: '2026-06-01' })

  it('report a late booster of a combination vaccine once', () => {
    const booster = buildVaccine({ name: 'C5', givenOn: '2026-10-01' })

    expect(getDogTexts([lapsedDose, booster])).toEqual([
      'The records show a gap of 4 months in C5 cover, from Jun 1, 2026 to Oct 1, 2026.',
    ])
  })

  it('report the component that a booster left out', () => {
    const booster = buildVaccine({ name: 'C3', givenOn: '2026-06-01' })

    expect(getDogTexts([lapsedDose, booster])).toEqual([
      'The records show a gap of 7 months in Bordetella cover, with no dose since it ran out on Jun 1, 2026.',
    ])
  })

  it.each([
    ['a booster 30 days late', { givenOn: '2026-07-01' }],
    ['a booster with no expiry', { givenOn: '2026-05-01', expiresOn: undefined }],
    ['an earlier dose that lasts longer', { givenOn: '2025-01-01', expiresOn: '2028-01-01' }],
  ])('report no gap with %s', (_, dose) => {
    expect(getDogTexts([lapsedDose, buildVaccine({ name: 'C5', ...dose })])).toEqual([])
  })
})
