import { buildVaccine } from '../../../test/support/builders'
import { getLatestDoses } from './latest_doses'

function getTitlesAfterBooster(earlierName, boosterName, species = 'dog') {
  const doses = [
    buildVaccine({ name: boosterName, givenOn: '2026-06-01' }),
    buildVaccine({ name: earlierName, givenOn: '2025-06-01' }),
  ]
  return getLatestDoses(doses, species).map(({ title }) => title)
}

it.each([
  ['Rabies', 'Rabies 3 yr', 'dog'],
  ['Rabies', 'Rabisin', 'cat'],
  ['rabies', 'IMRAB3', 'dog'],
  ['DHPP', 'Nobivac DHPPi', 'dog'],
  ['Kennel cough', 'Bronchicine', 'dog'],
  ['C3', 'C5', 'dog'],
  ['F3', 'Purevax RCP', 'cat'],
  ['RHDV2', 'Filavac', 'rabbit'],
  ['Rattle Snake', ' rattlesnake', 'dog'],
])('supersedes %p with %p for a %s', (earlierName, boosterName, species) => {
  expect(getTitlesAfterBooster(earlierName, boosterName, species)).toEqual([boosterName])
})

it.each([
  ['Nobivac L4', 'Nobivac KC'],
  ['Rabies', 'Vanguard'],
  ['Influenza', 'Parainfluenza'],
  ['Rattlesnake', 'Giardia'],
])('keeps %p after %p', (earlierName, boosterName) => {
  expect(getTitlesAfterBooster(earlierName, boosterName)).toContain(earlierName)
})

it('leaves the Bordetella part of a C5 due after a C3', () => {
  expect(getTitlesAfterBooster('C5', 'C3')).toEqual(['C3', 'C5 (Bordetella)'])
})
