import { getNextOccurrence } from './recurrence'

it.each([
  [{ interval: 10, unit: 'day' }, '2027-02-10'],
  [{ interval: 2, unit: 'week' }, '2027-02-14'],
  [{ interval: 1, unit: 'month' }, '2027-02-28'],
  [{ interval: 1, unit: 'year' }, '2028-01-31'],
])('repeats %j on %s', (repeat, expectedDate) => {
  expect(getNextOccurrence('2027-01-31', repeat, '2027-01-31')).toBe(expectedDate)
})

it('returns to the 31st after a short month', () => {
  expect(getNextOccurrence('2027-01-31', { interval: 1, unit: 'month' }, '2027-02-28')).toBe(
    '2027-03-31',
  )
})
