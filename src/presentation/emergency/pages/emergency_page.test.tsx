import { screen } from '@testing-library/react-native'
import { buildCat, buildMedication, buildPet, buildVet } from '../../../../test/support/builders'
import { pressButton, renderApp, selectOption } from '../../../../test/support/render_app'

const secondVet = buildVet({ name: 'Night Clinic', phone: '+12025550199' })

it('dials the only emergency vet at once', async () => {
  const { linker } = await renderApp({ tier: 'free', records: [buildVet()] })

  await pressButton('SOS')

  expect(linker.openedUrls).toEqual(['tel:+12025550143'])
})

it("dials the open pet's own emergency vet", async () => {
  const { linker } = await renderApp({
    records: [buildVet(), secondVet, buildPet({ emergencyVetId: secondVet.id })],
  })
  await pressButton('Biscuit')

  await pressButton('SOS')

  expect(linker.openedUrls).toEqual(['tel:+12025550199'])
})

it('lets the user choose between several emergency vets', async () => {
  const { linker } = await renderApp({ records: [buildVet(), secondVet] })
  await pressButton('SOS')

  await pressButton('Call Night Clinic')

  expect(linker.openedUrls).toEqual(['tel:+12025550199'])
})

it('gives the number when the dialer does not open', async () => {
  const { linker } = await renderApp({ records: [buildVet()] })
  jest.spyOn(linker, 'openDialer').mockRejectedValue(new Error('No dialer'))

  await pressButton('SOS')

  expect(screen.getByText(/The number is \(202\) 555-0143/)).toBeOnTheScreen()
})

it('lists only the active medications', async () => {
  await renderApp({
    records: [buildPet(), buildMedication(), buildMedication({ name: 'Rimadyl', active: false })],
  })

  await pressButton('SOS')

  expect(screen.getByText('Apoquel, 5.4 mg daily')).toBeVisible()
})

describe('opened from the list of several pets', () => {
  beforeEach(async () => {
    await renderApp({
      records: [
        buildVet(),
        secondVet,
        buildPet({ allergies: 'Chicken' }),
        buildCat({ allergies: 'Penicillin', emergencyVetId: secondVet.id }),
      ],
    })
    await pressButton('SOS')
  })

  it("shows no pet's details before one is chosen", () => {
    expect(screen.queryByText('Allergies')).toBeNull()
  })

  it("shows the chosen pet's details", async () => {
    await selectOption('Moss')

    expect(screen.getByText('Penicillin')).toBeVisible()
  })

  it('says which pet a vet is for', () => {
    expect(screen.getByText('Emergency vet · For Moss')).toBeVisible()
  })
})
