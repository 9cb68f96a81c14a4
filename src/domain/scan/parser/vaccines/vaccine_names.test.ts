import { analyzeText } from '../../../../../test/support/scan_pages'
import { findVaccineNames } from './vaccine_names'

function findNames(text, species = 'dog') {
  return findVaccineNames(analyzeText(text).rows, species)
}

describe('findVaccineNames', () => {
  it.each([
    'Canine Rabies (3 year)',
    'Versican Plus DHPPi/L4',
    'Distemper, hepatitis and parvovirus',
    'Lyme (Vanguard crLyme)',
    'Myxomatosis and RHD',
  ])('reads "%s" as one product', (text) => {
    expect(findNames(text).map(({ span }) => span.text)).toEqual([text])
  })

  it.each(['DHPP and Bordetella', 'DHPP/Rabies', 'Nobivac DHP + Nobivac L4'])(
    'reads "%s" as two products',
    (text) => {
      expect(findNames(text)).toHaveLength(2)
    },
  )

  it.each([
    ['dog', 'DHPP'],
    ['cat', 'FVRCP'],
  ])('puts the distemper vaccine of a %s in the %s family', (species, family) => {
    expect(findNames('Distemper', species)[0].families).toEqual([family])
  })
})
