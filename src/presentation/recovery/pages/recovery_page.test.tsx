import { screen } from '@testing-library/react-native'
import { buildPet } from '../../../../test/support/builders'
import {
  pressButton,
  renderApp,
  restartApp,
  runAndSettle,
} from '../../../../test/support/render_app'

let ports

beforeEach(async () => {
  ports = await renderApp({ records: [buildPet()] })
  await runAndSettle(ports.lifecycle.enterBackground)
})

it('restores the pets from the safety copy after the batches are lost', async () => {
  await ports.storage.multiRemove(ports.storage.getBatchKeys())
  await restartApp(ports)

  await pressButton('Restore safety copy')

  expect(screen.getByRole('button', { name: 'Biscuit' })).toBeVisible()
})

it('opens the vault on retry after a temporary read error', async () => {
  ports.storage.failsReads = true
  await restartApp(ports)
  ports.storage.failsReads = false

  await pressButton('Try again')

  expect(screen.getByRole('button', { name: 'Biscuit' })).toBeVisible()
})

it('asks for an update when the format is newer', async () => {
  await ports.storage.setItem(ports.storage.getBatchKeys()[0], '{"formatVersion":2}')

  await restartApp(ports)

  expect(screen.getByRole('heading', { name: 'Update Tailkeep' })).toBeVisible()
})
