import { screen } from '@testing-library/react-native'
import { createInsightsAdapters } from '@/adapters/insights/insights_adapters'
import { buildWeightLossRecords, ENDPOINT } from '../support/insights_setup'
import { launchServices } from '../support/launch_services'
import { pressButton, renderApp } from '../support/render_app'

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket']

describe('check 10: the Timeline with AI insights off', () => {
  const originalApis = Object.fromEntries(NETWORK_APIS.map((name) => [name, globalThis[name]]))
  let openConnection

  // The production client and a saved endpoint leave the opt-in as the only barrier to a request.
  beforeEach(async () => {
    openConnection = jest.fn()
    for (const name of NETWORK_APIS) globalThis[name] = openConnection
    const { insights, launcher, ports } = await launchServices({
      records: buildWeightLossRecords(),
    })
    await insights.saveEndpoint(ENDPOINT)
    launcher.stop()
    await renderApp({ ports: { ...ports, ...createInsightsAdapters(ports) } })
  })

  afterEach(() => Object.assign(globalThis, originalApis))

  it('offers to opt in', async () => {
    await pressButton('Moss')

    expect(screen.getByRole('button', { name: 'Try Patterns' })).toBeVisible()
  })

  it('shows no insight', async () => {
    await pressButton('Moss')

    expect(screen.queryByText('Discuss with your vet')).toBeNull()
  })

  it('makes no network request', async () => {
    await pressButton('Moss')
    await pressButton('Try Patterns')

    expect(openConnection).not.toHaveBeenCalled()
  })

  it('makes its first request when the user agrees', async () => {
    await pressButton('Moss')
    await pressButton('Try Patterns')

    await pressButton('Agree and send')

    expect(openConnection.mock.calls.map(([address]) => address)).toEqual([ENDPOINT.address])
  })
})
