import { getMonthWeeks } from './calendar_grid'

it.each([
  [0, '2026-12-27'],
  [1, '2026-12-28'],
])('starts the grid on weekday %i', (firstWeekday, expectedDate) => {
  expect(getMonthWeeks('2027-01-09', firstWeekday)[0][0]).toBe(expectedDate)
})

it('ends with the week that holds the last day of the month', () => {
  expect(getMonthWeeks('2027-01-09', 0).at(-1)).toContain('2027-01-31')
})
