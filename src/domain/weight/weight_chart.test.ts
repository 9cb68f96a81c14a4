import { buildWeight } from '../../../test/support/builders'
import { addDays } from '../calendar/calendar_date'
import { buildWeightChart, selectWeightRange } from './weight_chart'

function buildDailyEntries(getGrams) {
  return Array.from({ length: 3000 }, (_, index) =>
    buildWeight({ date: addDays('2018-01-01', index), grams: getGrams(index) }),
  )
}

it('has no chart without entries', () => {
  expect(buildWeightChart([], 'kg', 'en-US')).toBeNull()
})

it('centres a single entry', () => {
  expect(buildWeightChart([buildWeight()], 'kg', 'en-US').points).toMatchObject([
    { x: 0.5, y: expect.closeTo(0.5, 0) },
  ])
})

it('spaces points by date', () => {
  const entries = ['2027-01-01', '2027-01-02', '2027-01-11'].map((date) => buildWeight({ date }))

  expect(buildWeightChart(entries, 'kg', 'en-US').points.map(({ x }) => x)).toEqual([0, 0.1, 1])
})

it('reduces 3,000 entries to about 300 points', () => {
  const entries = buildDailyEntries((index) => 4000 + (index % 7))

  expect(buildWeightChart(entries, 'kg', 'en-US').points.length).toBeLessThan(305)
})

it('keeps a one-day dip when it reduces the points', () => {
  const entries = buildDailyEntries((index) => (index === 1234 ? 3000 : 4000))

  expect(buildWeightChart(entries, 'kg', 'en-US').points.map(({ entry }) => entry.grams)).toContain(
    3000,
  )
})

it('excludes entries older than the range', () => {
  const entries = [buildWeight({ date: '2026-10-08' }), buildWeight({ date: '2026-10-09' })]

  expect(selectWeightRange(entries, 'threeMonths', '2027-01-09')).toEqual([entries[1]])
})
