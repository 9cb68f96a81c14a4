import { buildVaccine } from '../../../test/support/builders'
import { getDoseSummaries } from './dose_summary'

function summarizeDoses(...doses) {
  return getDoseSummaries(doses.map(buildVaccine), 'dog', '2027-01-09')
}

it.each([
  ['2027-01-08', 'expired'],
  ['2027-01-09', 'current'],
  ['2027-01-20', 'current'],
  [undefined, 'unknown'],
])('rates a dose with expiry %s as %s', (expiresOn, expectedValidity) => {
  expect(summarizeDoses({ expiresOn })[0].validity).toBe(expectedValidity)
})

it("does not give a booster without an expiry the earlier dose's validity", () => {
  const summaries = summarizeDoses({}, { givenOn: '2027-01-02', expiresOn: undefined })

  expect(summaries).toMatchObject([{ vaccine: { givenOn: '2027-01-02' }, validity: 'unknown' }])
})

it('keeps the component of a combination that a booster did not cover', () => {
  const summaries = summarizeDoses(
    { name: 'C5', givenOn: '2025-06-01', expiresOn: '2026-06-01' },
    { name: 'C3' },
  )

  expect(summaries).toMatchObject([
    { title: 'C3', validity: 'current' },
    { title: 'C5 (Bordetella)', validity: 'expired' },
  ])
})
