import { screen } from '@testing-library/react-native'
import { buildPet, buildVaccine } from '../../../../test/support/builders'
import { pressButton, pressTab, renderApp, selectOption } from '../../../../test/support/render_app'

async function openWidgetPage(options) {
  const records = [buildPet(), buildVaccine({ expiresOn: '2027-01-10' })]
  const ports = await renderApp({ tier: 'free', records, ...options })
  await pressTab('Settings')
  await pressButton(/Home screen widget/)
  return ports
}

it("previews the user's own reminders", async () => {
  await openWidgetPage()

  expect(screen.getByLabelText('Widget preview: Rabies for Biscuit, Tomorrow')).toBeVisible()
})

it('previews the message when there is no pet', async () => {
  await openWidgetPage({ records: [] })

  expect(screen.getByLabelText('Widget preview: Add a pet. To get reminders')).toBeVisible()
})

describe('on Android', () => {
  it('asks the launcher to add the widget in one tap', async () => {
    const { widgetHost } = await openWidgetPage()

    await pressButton('Add to home screen')

    expect(widgetHost.requestPin).toHaveBeenCalledTimes(1)
  })

  it('points to the steps when the launcher cannot add it', async () => {
    const { widgetHost } = await openWidgetPage()
    widgetHost.requestPin.mockResolvedValue(false)

    await pressButton('Add to home screen')

    expect(screen.getByText(/doesn't let apps add widgets/)).toBeVisible()
  })

  it('reports a failed request', async () => {
    const { widgetHost } = await openWidgetPage()
    widgetHost.requestPin.mockRejectedValue(new Error('E_REQUEST_PIN_WIDGET'))

    await pressButton('Add to home screen')

    expect(screen.getByText(/Couldn't add the widget/)).toBeOnTheScreen()
  })
})

describe('on iOS', () => {
  it('has no button to add the widget', async () => {
    await openWidgetPage({ widgetPlatform: 'ios' })

    expect(screen.queryByRole('button', { name: 'Add to home screen' })).toBeNull()
  })

  it('shows the steps for the Lock Screen', async () => {
    await openWidgetPage({ widgetPlatform: 'ios' })

    await selectOption('Lock Screen')

    expect(screen.getByText(/Touch and hold your Lock Screen/)).toBeVisible()
  })
})
