import { buildVaccine } from '../../../test/support/builders'
import { buildHistory, CONTEXT } from '../../../test/support/export_helpers'
import { getVaccineCardContent } from './vaccine_card'

function getCard(...doses) {
  return getVaccineCardContent(buildHistory(doses.map(buildVaccine)), CONTEXT)
}

it.each([
  ['2027-06-15', { label: 'Rabies until', value: 'Jun 15, 2027' }],
  ['2027-01-06', { label: 'Rabies expired', value: 'Jan 6, 2027' }],
  [undefined, { label: 'Rabies given', value: 'Jun 15, 2026' }],
])('labels a dose with expiry %s as %j', (expiresOn, expectedField) => {
  expect(getCard({ expiresOn }).frontDoseFields).toEqual([expectedField])
})

it('truncates a long vaccine name on the front', () => {
  const { frontDoseFields } = getCard({ name: 'Bordetella intranasal booster' })

  expect(frontDoseFields[0].label).toBe('Bordetella int… until')
})

it('lists on the back a vaccine that does not fit on the front', () => {
  const { backFields } = getCard({}, { name: 'DHPP' }, { name: 'Lyme', expiresOn: undefined })

  expect(backFields).toContainEqual({
    label: 'Lyme',
    value: 'Given Jun 15, 2026\nNo expiry recorded',
  })
})

it("keeps a pet's serial number when its records change", () => {
  expect(getCard({}, { name: 'DHPP' }).serialNumber).toBe(getCard({}).serialNumber)
})

it('gives another pet another serial number', () => {
  const otherCard = getVaccineCardContent(buildHistory([], { id: 'moss' }), CONTEXT)

  expect(otherCard.serialNumber).not.toBe(getCard().serialNumber)
})
