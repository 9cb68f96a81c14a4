import { screen } from '@testing-library/react-native'
import { buildPet, buildVaccine, buildVet } from '../../../../test/support/builders'
import { readStoredRecords } from '../../../../test/support/launch_services'
import { fillField, pressButton, renderApp } from '../../../../test/support/render_app'

let ports

beforeEach(async () => {
  ports = await renderApp({ records: [buildPet(), buildVaccine(), buildVet()] })
  await pressButton('Biscuit')
  await pressButton(/^Profile/)
})

it("names the household's emergency vet for a pet without its own", () => {
  expect(screen.getByText('Harbor Animal Hospital')).toBeVisible()
})

it('returns to Pet detail after an edit', async () => {
  await pressButton('Edit')
  await fillField('Breed', 'Beagle')

  await pressButton('Save pet')

  expect(screen.getByRole('button', { name: 'Profile: Beagle' })).toBeVisible()
})

it('stops the notifications of a pet that has passed away', async () => {
  await pressButton('Mark as passed away')

  await pressButton('Save')

  expect(ports.pushGateway.getPending()).toEqual([])
})

describe('a deleted pet', () => {
  beforeEach(async () => {
    await pressButton('Delete pet')
    await pressButton('Delete')
    await pressButton('Recently deleted (1)')
  })

  it('is restored with its records', async () => {
    await pressButton('Restore Biscuit')
    await pressButton('Back')

    expect(screen.getByRole('button', { name: 'Biscuit' })).toHaveTextContent(/Rabies/)
  })

  it('can be erased at once', async () => {
    await pressButton('Erase now')
    await pressButton('Erase')

    expect(await readStoredRecords(ports, 'vaccine')).toEqual([])
  })
})
