import { buildIndex, buildMedication } from '../../../test/support/builders'
import { getTimeline } from './timeline'
import { describeTimelineEntry } from './timeline_description'

const CONTEXT = { today: '2027-01-09', locale: 'en-US', weightUnit: 'kg' }

it.each([
  [{ startOn: '2027-01-09' }, 'Started Apoquel'],
  [{ startOn: '2027-01-10' }, 'Starts Apoquel'],
  [{ endOn: '2027-01-08' }, 'Finished Apoquel'],
])('titles the latest entry of a medication with %j %p', (dates, expectedTitle) => {
  const index = buildIndex([buildMedication(dates)])

  const [entry] = getTimeline(index, 'biscuit', CONTEXT.today)

  expect(describeTimelineEntry(entry, index, CONTEXT).title).toBe(expectedTitle)
})
