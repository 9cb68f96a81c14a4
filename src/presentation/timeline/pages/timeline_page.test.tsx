import { screen } from '@testing-library/react-native'
import { buildCat, buildPet, buildVaccine, buildVisit } from '../../../../test/support/builders'
import {
  fillField,
  pressButton,
  renderApp,
  selectOption,
} from '../../../../test/support/render_app'

function getRowTitles() {
  return screen.queryAllByText(/^(Rabies|Checkup|FVRCP)$/).map(({ props }) => props.children)
}

beforeEach(async () => {
  await renderApp({
    records: [
      buildPet(),
      buildVaccine(),
      buildVisit(),
      buildCat(),
      buildVaccine({ petId: 'moss', name: 'FVRCP' }),
    ],
  })
  await pressButton('Biscuit')
})

it("lists the pet's own records, newest first", () => {
  expect(getRowTitles()).toEqual(['Checkup', 'Rabies'])
})

it('narrows the list by record type', async () => {
  await selectOption('Vaccines')

  expect(getRowTitles()).toEqual(['Rabies'])
})

it('narrows the list by text', async () => {
  await fillField('Search records', 'check')

  expect(getRowTitles()).toEqual(['Checkup'])
})

it('hides the Patterns card during a search', async () => {
  await fillField('Search records', 'check')

  expect(screen.queryByRole('button', { name: 'Try Patterns' })).toBeNull()
})

it('offers a way back from a search without matches', async () => {
  await fillField('Search records', 'fracture')

  await pressButton('Show all records')

  expect(getRowTitles()).toHaveLength(2)
})

it('resets when the title switches to another pet', async () => {
  await selectOption('Visits')

  await pressButton(/^Switch pet/)
  await selectOption('Moss')

  expect(getRowTitles()).toEqual(['FVRCP'])
})
