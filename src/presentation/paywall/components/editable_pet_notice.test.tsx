import { screen } from '@testing-library/react-native'
import { buildCat, buildPet, buildVaccine } from '../../../../test/support/builders'
import { pressButton, renderApp, selectOption } from '../../../../test/support/render_app'

beforeEach(async () => {
  await renderApp({
    tier: 'free',
    records: [buildPet(), buildVaccine({ lotNo: '18472B' }), buildCat()],
  })
  await selectOption('Moss')
  await pressButton('Confirm')
})

it('keeps the chosen pet editable', async () => {
  await pressButton('Moss')

  expect(screen.getByRole('button', { name: 'Add record' })).toBeVisible()
})

describe("another pet's record", () => {
  beforeEach(async () => {
    await pressButton('Biscuit')
    await pressButton('Rabies')
  })

  it('can be read', () => {
    expect(screen.getByDisplayValue('18472B')).toBeVisible()
  })

  it('cannot be saved or deleted', () => {
    expect(screen.queryByRole('button', { name: /(Save|Delete) vaccine/ })).toBeNull()
  })
})
