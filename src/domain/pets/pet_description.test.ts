import { buildPet } from '../../../test/support/builders'
import { formatAge } from './pet_description'

it.each([
  ['2027-01-08', '1 day'],
  ['2026-11-07', '9 weeks'],
  ['2026-01-10', '11 months'],
  ['2026-01-09', '1 year'],
])('gives a pet born on %s an age of %s', (birthDate, expectedAge) => {
  expect(formatAge(buildPet({ birthDate }), '2027-01-09')).toBe(expectedAge)
})

it('stops the age of a pet that has died (F10)', () => {
  expect(
    formatAge(buildPet({ birthDate: '2012-05-04', deceasedOn: '2026-12-20' }), '2030-01-01'),
  ).toBe('14 years')
})
