import { screen } from '@testing-library/react-native'
import { pressButton, renderApp } from '../../../../test/support/render_app'

async function connectCloud() {
  await pressButton(/^Cloud sync/)
  await pressButton(/^Sign in to/)
  await pressButton('Back')
}

it('waits for the first sync before it asks for a pet', async () => {
  const { network } = await renderApp()
  jest.spyOn(network, 'isOnline').mockReturnValue(new Promise(() => undefined))

  await connectCloud()

  expect(screen.getByText('Checking your cloud')).toBeVisible()
})

it('asks for a pet when the cloud has none', async () => {
  await renderApp()

  await connectCloud()

  expect(screen.getByText('Add your first pet')).toBeVisible()
})
