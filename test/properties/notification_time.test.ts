import fc from 'fast-check'
import { addDays } from '@/domain/calendar/calendar_date'
import { buildCustomReminder, buildPet } from '../support/builders'
import { launchServices } from '../support/launch_services'
import { assertProperty } from '../support/property'
import { setTimeZone } from '../support/time_zone'

const CLOCK_CHANGES = Object.entries({
  'America/Los_Angeles': ['2027-03-14', '2027-11-07'],
  'America/Santiago': ['2027-04-04', '2027-09-05'],
  'Europe/Berlin': ['2027-03-28', '2027-10-31'],
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
  'Pacific/Auckland': ['2027-04-04', '2027-09-26'],
}).flatMap(([timeZone, dates]) => dates.map((date) => [timeZone, date]))

it.each(CLOCK_CHANGES)(
  'notifies at 09:00 in %s around the clock change of %s',
  (timeZone, changeDate) => {
    setTimeZone(timeZone)
    const localFormat = new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    })

    return assertProperty(
      fc.asyncProperty(
        fc.integer({ min: -3, max: 2 }),
        fc.integer({ min: 1, max: 40 }),
        async (dayOffset, leadDays) => {
          const leadDate = addDays(changeDate, dayOffset)
          const dueOn = addDays(leadDate, leadDays)

          const { ports } = await launchServices({
            records: [buildPet(), buildCustomReminder({ dueOn, leadDays })],
          })

          const localTimes = ports.pushGateway
            .getPending()
            .map(({ timestamp }) => localFormat.format(timestamp))
          expect(localTimes).toEqual([`${leadDate} 09:00`, `${dueOn} 09:00`])
        },
      ),
      40,
    )
  },
)
