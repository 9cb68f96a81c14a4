import { setTimeZone } from '../../../test/support/time_zone'
import {
  addDays,
  addMonths,
  countDays,
  isCalendarDate,
  toCalendarDate,
  toTimestamp,
} from './calendar_date'
import { formatDate } from './date_format'

it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'formats a date as the same day in %s (F1)',
  (timeZone) => {
    setTimeZone(timeZone)

    expect(formatDate('2026-03-01', 'en-GB')).toBe('1 Mar 2026')
  },
)

it('takes the date of an instant from the local time zone', () => {
  setTimeZone('America/Los_Angeles')

  expect(toCalendarDate(Date.parse('2027-01-10T04:00Z'))).toBe('2027-01-09')
})

it('keeps the local hour on a day that has no midnight', () => {
  setTimeZone('America/Santiago')

  expect(toTimestamp({ date: '2027-09-05', hour: 9 })).toBe(Date.parse('2027-09-05T12:00Z'))
})

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01')
})

it('clamps added months to the end of a shorter month', () => {
  expect(addMonths('2028-02-29', 12)).toBe('2029-02-28')
})

it('counts whole days across a daylight saving change', () => {
  expect(countDays('2027-03-13', '2027-03-15')).toBe(2)
})

it.each(['2027-02-30', '2027-13-01', '2027-1-9', '2027-01-09T00:00', '', 20270109])(
  'rejects %p as a calendar date',
  (value) => {
    expect(isCalendarDate(value)).toBe(false)
  },
)
