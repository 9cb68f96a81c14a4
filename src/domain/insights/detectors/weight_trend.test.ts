import { TODAY } from '../../../../test/fakes/device_fakes'
import { buildPet } from '../../../../test/support/builders'
import { buildWeightSeries } from '../../../../test/support/insights_setup'
import { detectWeightTrend } from './weight_trend'

function detectDirection(pet, series, intervalDays, today = TODAY) {
  const entries = buildWeightSeries(series, intervalDays)
  return detectWeightTrend(buildPet({ birthDate: '2015-01-01', ...pet }), entries, today)?.subject
}

describe.each([
  ['dog', 10_000, 1000, 365],
  ['cat', 4000, 200, 365],
  ['rabbit', 2000, 100, 30],
  ['rabbit', 2000, 200, 365],
  ['bird', 100, 5, 30],
  ['bird', 20, 2, 30],
  ['reptile', 500, 50, 90],
  ['other', 500, 50, 90],
])('species %s at %i g, with a threshold of %i g in %i days', (species, grams, change, days) => {
  it('has a loss at the threshold', () => {
    expect(detectDirection({ species }, [grams, grams - change], days)).toBe('loss')
  })

  it('has a gain at the threshold', () => {
    expect(detectDirection({ species }, [grams, grams + change], days)).toBe('gain')
  })

  it('has no trend one gram short of the threshold', () => {
    expect(detectDirection({ species }, [grams, grams - change + 1], days)).toBeUndefined()
  })

  it('has no trend when the change takes three times as long', () => {
    expect(detectDirection({ species }, [grams, grams - change], days * 3)).toBeUndefined()
  })
})

describe('detectWeightTrend', () => {
  const cat = { species: 'cat' }

  it('finds a loss between yearly weigh-ins that are 13 months apart', () => {
    expect(detectDirection(cat, [5000, 4600], 395)).toBe('loss')
  })

  it('finds a sudden loss at the latest monthly weigh-in', () => {
    expect(detectDirection(cat, [4500, 4500, 4500, 4500, 4100], 30)).toBe('loss')
  })

  it('ignores one mistyped weight between normal ones', () => {
    expect(detectDirection(cat, [4500, 4520, 5400, 4490, 4510], 30)).toBeUndefined()
  })

  it('ignores a trend that ended more than a year ago', () => {
    expect(detectDirection(cat, [5000, 4000], 100, '2028-03-01')).toBeUndefined()
  })

  it.each(['2026-07-01', undefined])('ignores the growth of a puppy born on %s', (birthDate) => {
    expect(detectDirection({ birthDate }, [4000, 5500, 7000, 8200], 30)).toBeUndefined()
  })

  it('finds a loss in a puppy', () => {
    expect(detectDirection({ birthDate: '2026-07-01' }, [7000, 6100], 30)).toBe('loss')
  })

  it('finds a loss that follows the growth of a kitten', () => {
    const kitten = { species: 'cat', birthDate: '2026-07-01' }

    expect(detectDirection(kitten, [1000, 1500, 2000, 1800], 30)).toBe('loss')
  })

  it('finds a slow gain without a birth date', () => {
    expect(detectDirection({ birthDate: undefined }, [10_000, 10_600, 11_300], 150)).toBe('gain')
  })
})
