import { screen } from '@testing-library/react-native'
import { createFakePorts } from '../../../../test/fakes/fake_ports'
import { pressButton, renderApp, restartApp } from '../../../../test/support/render_app'

function renderFreshInstall(promptAnswer = 'granted') {
  const ports = createFakePorts()
  Object.assign(ports.pushGateway, { permission: 'undetermined', promptAnswer })
  return renderApp({ ports })
}

it('shows the veterinary disclaimer', async () => {
  await renderFreshInstall()

  expect(screen.getByText(/does not replace veterinary care/)).toBeVisible()
})

it('is not shown again once accepted', async () => {
  const ports = await renderFreshInstall()
  await pressButton('Accept and continue')

  await restartApp(ports)

  expect(screen.getByText('Add your first pet')).toBeVisible()
})

it('asks for notification permission when the user skipped Allow', async () => {
  const { pushGateway } = await renderFreshInstall()

  await pressButton('Accept and continue')

  expect(pushGateway.permission).toBe('granted')
})

it('offers system settings after the prompt is refused', async () => {
  await renderFreshInstall('refused')

  await pressButton('Allow')

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible()
})
