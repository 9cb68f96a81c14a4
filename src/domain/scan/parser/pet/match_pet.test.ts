import { analyzeText, SCAN_INPUT } from '../../../../../test/support/scan_pages'
import { matchPet } from './match_pet'

function matchText(text, pets = SCAN_INPUT.pets) {
  return matchPet([analyzeText(text)], pets)
}

describe('matchPet', () => {
  it.each([
    'Patient: Moss',
    "Pet's name    MOSS",
    'Owner     Animal\nBiscuit   Moss',
    '"MOSS" WHITLOW (FELINE)',
    'Patient: Whitlow, Moss',
    'Patient: Moss, Feline',
    'Patient: Moss, Age 4',
    'Thanks for bringing Moss in!',
    "It's time for Moss's checkup!",
  ])('matches the patient in %j', (text) => {
    expect(matchText(text)).toEqual({ status: 'matched', petId: 'moss', evidence: 'name' })
  })

  it.each([
    'Dr. Moss',
    'Gordon Moss',
    'Owner: Moss',
    'Patient: Moss, Gordon',
    '4 Moss Street',
    'Moss Creek Animal Hospital',
    'Colour    Biscuit',
    'DOG BISCUIT',
    'Town of Moss',
    'Moss   Gordon\nCat    Pepper',
    'Name: Moss Adeyemi',
    'Patient: Moss "Pepper"',
    'Patient: Rex\nBiscuit is his best friend.',
  ])('preselects no pet for %j', (text) => {
    expect(matchText(text).status).not.toBe('matched')
  })

  it('matches a microchip number that is printed in groups', () => {
    expect(matchText('Patient: Koekje\nChip: 99914 10027 36518')).toEqual({
      status: 'matched',
      petId: 'biscuit',
      evidence: 'microchip',
    })
  })

  it("reports a conflict when the microchip is another pet's", () => {
    expect(matchText('Patient: Moss\nMicrochip: 999141002736518')).toEqual({
      status: 'conflict',
      namePetId: 'moss',
      microchipPetId: 'biscuit',
    })
  })

  it.each([
    'Species: Canine',
    'Species: Canine\nLives with a cat',
    'Microchip: 999113004418870',
    'Microchip: 99911300441870',
  ])('doubts a namesake with "%s"', (detail) => {
    expect(matchText(`Patient: Moss\n${detail}`)).toEqual({
      status: 'uncertain',
      petIds: ['moss'],
    })
  })

  it('lists both patients of a shared invoice', () => {
    expect(matchText('Patient: Biscuit\nPatient: Moss').petIds).toEqual(['biscuit', 'moss'])
  })

  it.each(['Zoë', 'Mr. (Big) Paws', 'Пушок', 'もち'])('matches the name %s', (name) => {
    expect(matchText(`Patient: ${name}`, [{ id: 'pet', name, species: 'cat' }]).petId).toBe('pet')
  })
})
