import { addDays } from '@/domain/calendar/calendar_date'
import { detectPatterns } from '@/domain/insights/detectors/detect_patterns'
import { getPatternInput } from '@/domain/insights/pattern_input'
import { SPECIES } from '@/domain/pets/pet'
import { TODAY } from '../fakes/device_fakes'
import { buildIndex, buildVaccine, buildVisit } from '../support/builders'
import { buildHealthyRecords, createRandom } from '../support/seeded_histories'

/** Returns the share of `historyCount` seeded histories whose patterns satisfy `predicate`. */
function measureShare(historyCount, buildRecords, predicate) {
  const random = createRandom(8)
  const results = Array.from({ length: historyCount }, () => {
    const records = buildRecords(random)
    return predicate(detectPatterns(getPatternInput(buildIndex(records), records[0]), TODAY))
  })
  return results.filter(Boolean).length / historyCount
}

describe.each([1, 1.5])('healthy histories with %d%% weighing noise', (noisePercent) => {
  it.each(SPECIES)('show no pattern in at least 95%% of cases for species %s', (species) => {
    const silentShare = measureShare(
      300,
      (random) => buildHealthyRecords(random, species, { noisePercent }),
      (patterns) => patterns.length === 0,
    )

    expect(silentShare).toBeGreaterThanOrEqual(0.95)
  })
})

describe.each([
  ['loss', -1],
  ['gain', 1],
])('a planted weight %s', (direction, sign) => {
  it.each([
    ['dog', 15, 360],
    ['cat', 10, 360],
    ['cat', 10, 90],
    ['rabbit', 15, 360],
    ['rabbit', 10, 28],
    ['bird', 10, 28],
    ['reptile', 15, 84],
    ['other', 15, 84],
  ])('is always found for species %s at %i%% in %i days', (species, percent, dayCount) => {
    const getWeightFactor = (daysAgo) =>
      1 + ((sign * percent) / 100) * Math.max(0, 1 - daysAgo / dayCount)

    const foundShare = measureShare(
      50,
      (random) => buildHealthyRecords(random, species, { getWeightFactor }),
      (patterns) => patterns.some(({ subject }) => subject === direction),
    )

    expect(foundShare).toBe(1)
  })
})

function buildVisits(random, daysAgoByReason) {
  return Object.entries(daysAgoByReason).map(([reason, daysAgo]) =>
    buildVisit({ reason, date: addDays(TODAY, -daysAgo - Math.floor(random() * 30)) }),
  )
}

const PLANTED_RECORDS = {
  recurringReason: (random) =>
    buildVisits(random, { 'Ear infection': 10, 'Itchy left ear': 120, Otitis: 250 }),
  seasonalReason: (random) => buildVisits(random, { 'Ear infection': 170, 'Sore ears': 535 }),
  frequentVisits: (random) =>
    buildVisits(random, { Lethargy: 0, 'Not eating': 40, Lump: 80, 'Drinking a lot': 120 }),
  vaccineGap: (random) => [
    buildVaccine({ name: 'DHPP', givenOn: '2025-06-01', expiresOn: '2026-06-01' }),
    buildVaccine({ name: 'DA2PP', givenOn: addDays('2026-07-02', Math.floor(random() * 150)) }),
  ],
}

it.each(Object.keys(PLANTED_RECORDS))('always finds a planted %s', (expectedKind) => {
  const foundShare = measureShare(
    50,
    (random) => [...buildHealthyRecords(random, 'dog'), ...PLANTED_RECORDS[expectedKind](random)],
    (patterns) => patterns.some(({ kind }) => kind === expectedKind),
  )

  expect(foundShare).toBe(1)
})
