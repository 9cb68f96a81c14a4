import { createSampleHousehold } from '../../../dev/samples/sample_household'
import {
  buildCustomReminder,
  buildDocument,
  buildPet,
  buildVaccine,
  buildVet,
  buildWeight,
} from '../../../test/support/builders'
import { isWellFormedRecord } from './record_shape'

const metadata = { id: 'a', updatedAt: 1, revisionId: 'r' }

it('accepts every record of the sample household', () => {
  const records = createSampleHousehold('2027-01-09').map((draft) => ({ ...metadata, ...draft }))

  expect(records.filter((record) => !isWellFormedRecord(record))).toEqual([])
})

it.each([
  ['an empty tombstone', { ...metadata, type: 'vaccine', deletedAt: 1 }],
  ['an unknown type', { ...metadata, type: 'labResult' }],
  ['an unknown field', buildVaccine({ route: 'oral' })],
  ['a dose given in the future', buildVaccine({ givenOn: '2999-01-01' })],
])('accepts %s', (_, record) => {
  expect(isWellFormedRecord(record)).toBe(true)
})

it.each([
  ['null', null],
  ['a record without revisionId', buildVaccine({ revisionId: undefined })],
  ['an impossible date', buildVaccine({ expiresOn: '2027-02-30' })],
  ['a weight as text', buildWeight({ grams: '4350' })],
  ['a file path outside the vault', buildDocument({ filePath: 'files/../../secret.txt' })],
  ['a phone number with dialer codes', buildVet({ phone: '*21*0900#' })],
  ['a repeat of zero days', buildCustomReminder({ repeat: { interval: 0, unit: 'day' } })],
  ['a deleted pet with a malformed name', buildPet({ deletedAt: 1, name: {} })],
])('rejects %s', (_, record) => {
  expect(isWellFormedRecord(record)).toBe(false)
})
