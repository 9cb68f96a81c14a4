import { createVaccineSchema, getVaccineStatus } from './vaccine'

const TODAY = '2027-01-09'

it.each([
  ['2027-01-08', 'expired'],
  ['2027-01-09', 'dueSoon'],
  ['2027-02-08', 'dueSoon'],
  ['2027-02-09', 'current'],
  [undefined, 'current'],
])('gives an expiry of %s the status %s', (expiresOn, expectedStatus) => {
  expect(getVaccineStatus({ expiresOn }, TODAY, 30)).toBe(expectedStatus)
})

it('rejects a given date in the future', () => {
  expect(() =>
    createVaccineSchema(TODAY).validateSync({ name: 'Rabies', givenOn: '2027-01-10' }),
  ).toThrow("can't be in the future")
})

it('rejects an expiry on the given date', () => {
  expect(() =>
    createVaccineSchema(TODAY).validateSync({ name: 'Rabies', givenOn: TODAY, expiresOn: TODAY }),
  ).toThrow('must be later')
})
