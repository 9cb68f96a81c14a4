import { formatDueLabel } from './due_label'

it.each([
  ['2027-01-06', '3 days overdue'],
  ['2027-01-08', '1 day overdue'],
  ['2027-01-09', 'Today'],
  ['2027-01-10', 'Tomorrow'],
  ['2027-01-16', 'In 7 days'],
  ['2027-01-17', 'Jan 17'],
  ['2028-01-17', 'Jan 17, 2028'],
])('labels %s as %p', (dueOn, expectedLabel) => {
  expect(formatDueLabel(dueOn, '2027-01-09', 'en-US')).toBe(expectedLabel)
})
