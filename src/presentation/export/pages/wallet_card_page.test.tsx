import { screen } from '@testing-library/react-native'
import { buildPet, buildVaccine } from '../../../../test/support/builders'
import { openExport } from '../../../../test/support/export_steps'
import { createSeededPorts } from '../../../../test/support/launch_services'

it('is locked on the free tier', async () => {
  await openExport('Wallet card', { tier: 'free' })

  expect(screen.getByRole('button', { name: 'Unlock with Plus' })).toBeVisible()
})

it('asks for a vaccine when the pet has none', async () => {
  await openExport('Wallet card', { records: [buildPet()] })

  expect(screen.getByRole('button', { name: 'Add vaccine' })).toBeVisible()
})

it.each(['free', 'paid'])('is unavailable on the %s tier without a signer', async (tier) => {
  const ports = await createSeededPorts({ tier, records: [buildPet(), buildVaccine()] })

  await openExport('Wallet card', { ports: { ...ports, passSigner: undefined } })

  expect(screen.getByText('Wallet cards are unavailable')).toBeVisible()
})
