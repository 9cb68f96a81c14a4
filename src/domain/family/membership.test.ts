import { DAY_MS } from '../calendar/calendar_date'
import { shouldPublishTier } from './membership'

describe('shouldPublishTier', () => {
  it.each`
    recordTier | ageDays | tier      | previousTier | expected
    ${'free'}  | ${0}    | ${'paid'} | ${'paid'}    | ${true}
    ${'paid'}  | ${1}    | ${'paid'} | ${'paid'}    | ${false}
    ${'paid'}  | ${8}    | ${'paid'} | ${'paid'}    | ${true}
    ${'paid'}  | ${0}    | ${'free'} | ${'paid'}    | ${true}
    ${'paid'}  | ${8}    | ${'free'} | ${'free'}    | ${false}
    ${'paid'}  | ${31}   | ${'free'} | ${'free'}    | ${true}
    ${'free'}  | ${31}   | ${'free'} | ${'free'}    | ${false}
  `(
    'is $expected for a $recordTier record of $ageDays days, on a $tier device that was $previousTier',
    ({ recordTier, ageDays, expected, ...deviceTier }) => {
      const owner = { tier: recordTier, updatedAt: 0 }

      expect(shouldPublishTier(owner, deviceTier, ageDays * DAY_MS)).toBe(expected)
    },
  )
})
