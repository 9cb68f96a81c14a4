import { TODAY } from '../../../../test/fakes/device_fakes'
import {
  buildDocument,
  buildIndex,
  buildMedication,
  buildPet,
  buildVaccine,
  buildVisit,
  buildWeight,
} from '../../../../test/support/builders'
import { buildWeightSeries } from '../../../../test/support/insights_setup'
import { buildInsightsPayload } from './insights_payload'

function buildPayload(records) {
  const pet = buildPet({ birthDate: '2022-06-09', breed: 'Beagle', conditions: 'Asthma' })
  return buildInsightsPayload(buildIndex([pet, ...records]), pet, TODAY, [])
}

describe('buildInsightsPayload', () => {
  it('holds only the allowed fields', () => {
    const { payload } = buildPayload([
      buildWeight(),
      buildVaccine({ lotNo: '18472B' }),
      buildMedication(),
      buildVisit({ notes: 'Private', fieldOfNewerRelease: 'Private' }),
      buildDocument(),
    ])

    expect(payload).toEqual({
      species: 'dog',
      ageYears: 4,
      weights: [{ index: 0, date: '2027-01-06', grams: 4350 }],
      vaccines: [{ index: 1, name: 'Rabies' }],
      medications: [{ index: 2, name: 'Apoquel' }],
      visits: [{ index: 3, reason: 'Checkup' }],
    })
  })

  it('maps each index to its record id', () => {
    const { recordIds } = buildPayload([buildVisit({ id: 'visit' }), buildWeight({ id: 'weight' })])

    expect(recordIds).toEqual(['weight', 'visit'])
  })

  it("omits another pet's records", () => {
    expect(buildPayload([buildVisit({ petId: 'moss' })]).payload.visits).toEqual([])
  })

  it('does not depend on the order in which records were saved', () => {
    const visits = [buildVisit({ reason: 'Cough' }), buildVisit({ reason: 'Limp' })]

    expect(buildPayload([...visits].reverse())).toEqual(buildPayload(visits))
  })

  describe('with 3,000 daily weights', () => {
    const { payload } = buildPayload(buildWeightSeries(Array(3000).fill(12_000), 1, 'biscuit'))

    it('keeps 60', () => {
      expect(payload.weights).toHaveLength(60)
    })

    it('spans the last three years', () => {
      const dates = payload.weights.map(({ date }) => date)

      expect([dates[0], dates.at(-1)]).toEqual(['2024-01-31', TODAY])
    })
  })
})
