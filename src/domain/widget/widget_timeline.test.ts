import { setTimeZone } from '../../../test/support/time_zone'
import { buildSnapshotDueOn } from '../../../test/support/widget_states'
import { createWidgetTimeline } from './widget_timeline'

const NOW = '2027-01-09T12:00-05:00'

function createTimeline(dueDates, now = NOW) {
  return createWidgetTimeline(buildSnapshotDueOn(...dueDates), Date.parse(now), 'en-US')
}

/** WidgetKit shows the latest entry that has started. */
function getContentAt(timeline, time) {
  return timeline.findLast(({ startsAt }) => startsAt <= Date.parse(time)).content
}

it.each([
  ['2027-01-09T23:59-05:00', 'Tomorrow'],
  ['2027-01-10T00:00-05:00', 'Today'],
  ['2027-01-11T00:00-05:00', '1 day overdue'],
])('at %s labels an item that was due tomorrow "%s" (F14)', (time, expectedLabel) => {
  const timeline = createTimeline(['2027-01-10'])

  expect(getContentAt(timeline, time).rows[0].dueLabel).toBe(expectedLabel)
})

it.each([
  ['Europe/Berlin', '2027-03-28', '2027-03-29T00:00+02:00'],
  ['Europe/Berlin', '2027-10-31', '2027-11-01T00:00+01:00'],
  // Chile moves its clocks forward at midnight, so this day starts at 01:00.
  ['America/Santiago', '2027-09-04', '2027-09-05T01:00-03:00'],
])(
  'in %s turns %s overdue at local midnight, across daylight saving (F14)',
  (timeZone, dueOn, expectedTime) => {
    setTimeZone(timeZone)

    const entry = createTimeline([dueOn]).find(
      ({ content }) => content.rows[0].urgency === 'overdue',
    )

    expect(entry.startsAt).toBe(Date.parse(expectedTime))
  },
)

it('counts down to an item that is eleven months away (F14)', () => {
  const timeline = createTimeline(['2027-12-09'])

  expect(getContentAt(timeline, '2027-12-08T08:00-05:00').rows[0].dueLabel).toBe('Tomorrow')
})

describe('after 90 days without a launch (F14)', () => {
  const getLateContent = () =>
    getContentAt(
      createTimeline(['2027-01-10', '2027-02-10', '2027-06-15']),
      '2027-04-09T12:00-04:00',
    )

  it('shows absolute dates', () => {
    const labels = getLateContent().rows.map(({ dueLabel }) => dueLabel)

    expect(labels).toEqual(['Jan 10, 2027', 'Feb 10, 2027', 'Jun 15, 2027'])
  })

  it('calls nothing soon', () => {
    const urgencies = getLateContent().rows.map(({ urgency }) => urgency)

    expect(urgencies).toEqual(['overdue', 'later', 'later'])
  })

  it('shows no count of urgent items', () => {
    expect(getLateContent().urgentCount).toBeUndefined()
  })
})

it('has one entry when nothing is due', () => {
  expect(createTimeline([])).toHaveLength(1)
})
