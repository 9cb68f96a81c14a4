import { screen } from '@testing-library/react-native'
import { buildMedication, buildPet, buildVet } from '../../../../test/support/builders'
import { pressButton, renderApp } from '../../../../test/support/render_app'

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
