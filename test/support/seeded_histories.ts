import fc from 'fast-check'
import { addDays } from '@/domain/calendar/calendar_date'
import { TODAY } from '../fakes/device_fakes'
import { buildPet, buildVaccine, buildVisit, buildWeight } from './builders'

const HISTORY_DAYS = 3 * 365
/** Adult weights in grams, and how many days apart owners weigh the species. */
const PROFILES = {
  dog: { minGrams: 3000, maxGrams: 45_000, intervals: [1, 7, 30, 90, 180] },
  cat: { minGrams: 3000, maxGrams: 7000, intervals: [1, 7, 30, 90, 180] },
  rabbit: { minGrams: 1000, maxGrams: 4000, intervals: [1, 7, 14] },
  bird: { minGrams: 30, maxGrams: 450, intervals: [1, 2, 7, 14] },
  reptile: { minGrams: 50, maxGrams: 2000, intervals: [7, 14, 28] },
  other: { minGrams: 100, maxGrams: 1500, intervals: [7, 14, 28] },
}
const COMPLAINTS = [
  'Vomiting',
  'Limping',
  'Sore eye',
  'Itchy skin',
  'Cut paw',
  'Cough',
  'Bee sting',
]
const EXAM_REASONS = ['Annual exam', 'Check-up', 'Boosters', 'Wellness visit']

/** Returns a function that gives uniform numbers between 0 and 1, exclusive. */
export function createRandom(seed) {
  const range = 2 ** 30
  const integer = fc.noBias(fc.integer({ min: 1, max: range - 1 }))
  let nextSeed = seed
  let values = []
  return () => {
    if (values.length === 0) {
      ;[nextSeed, ...values] = fc.sample(integer, { seed: nextSeed, numRuns: 1000 })
    }
    return values.pop() / range
  }
}

/**
 * Returns three years of an adult's records: yearly exams and boosters, a one-off complaint in
 * half of the years, and a constant weight with Gaussian noise. `getWeightFactor` takes the days
 * before today and scales the true weight.
 */
export function buildHealthyRecords(
  random,
  species,
  { noisePercent = 1, getWeightFactor = () => 1 } = {},
) {
  const pickItem = (items) => items[Math.floor(random() * items.length)]
  const sampleNormal = () => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random())
  const toDate = (daysAgo) => addDays(TODAY, -Math.floor(daysAgo))
  const { minGrams, maxGrams, intervals } = PROFILES[species]
  const trueGrams = minGrams * (maxGrams / minGrams) ** random()
  const intervalDays = pickItem(intervals)
  const lastExamDaysAgo = random() * 340

  const weights = Array.from({ length: Math.min(400, HISTORY_DAYS / intervalDays) }, (_, index) => {
    const noiseFactor = 1 + (sampleNormal() * noisePercent) / 100
    const grams = Math.round(trueGrams * getWeightFactor(index * intervalDays) * noiseFactor)
    return buildWeight({ date: toDate(index * intervalDays), grams })
  })
  const care = [0, 1, 2].flatMap((year) => {
    const date = toDate(lastExamDaysAgo + year * 365 + random() * 21)
    const complaintDate = toDate((year + random()) * 365)
    return [
      buildVisit({ date, reason: pickItem(EXAM_REASONS) }),
      buildVaccine({ givenOn: date, expiresOn: addDays(date, 365) }),
      ...(random() < 0.5
        ? [buildVisit({ date: complaintDate, reason: pickItem(COMPLAINTS) })]
        : []),
    ]
  })
  return [buildPet({ species, birthDate: '2018-05-04' }), ...weights, ...care]
}
