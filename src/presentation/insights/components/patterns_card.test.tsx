import { screen } from '@testing-library/react-native'
import { buildCat, buildVisit } from '../../../../test/support/builders'
import {
  buildWeightLossRecords,
  buildWeightSeries,
  ENDPOINT,
  launchWithEndpoint,
} from '../../../../test/support/insights_setup'
import {
  pressButton,
  renderApp,
  restartApp,
  runAndSettle,
} from '../../../../test/support/render_app'

const WEIGHT_LOSS_TEXT = /Moss has lost 7% of her weight/

async function optInFromCard(records = buildWeightLossRecords()) {
  const ports = await renderApp({ records })
  await pressButton('Moss')
  await pressButton('Try Patterns')
  await pressButton('Turn on Patterns')
  return ports
}

async function openWithEndpoint(arrangeServices = () => undefined) {
  const services = await launchWithEndpoint()
  await arrangeServices(services)
  services.launcher.stop()
  await renderApp({ ports: services.ports })
  await pressButton('Moss')
  return services.ports
}

describe('the Patterns card without an endpoint', () => {
  it('shows a weight loss after opting in', async () => {
    await optInFromCard()

    expect(screen.getByText(WEIGHT_LOSS_TEXT)).toBeVisible()
  })

  it.each([
    [[4500], /Too few records/],
    [[4500, 4520, 4490], /Nothing stands out/],
  ])('explains why the weights %j give no insight', async (series, message) => {
    await optInFromCard([buildCat(), ...buildWeightSeries(series, 30)])

    expect(screen.getByText(message)).toBeVisible()
  })

  it('opens the records behind an insight', async () => {
    await optInFromCard()

    await pressButton('See 3 records')

    expect(screen.getByText('Based on 3 records')).toBeVisible()
  })

  it('loses an insight when its record is deleted', async () => {
    await optInFromCard()
    await pressButton('See 3 records')
    await pressButton(/^4\.68 kg/)

    await pressButton('Delete weight')
    await pressButton('Delete')

    expect(screen.getByText('This pattern is gone')).toBeVisible()
  })

  it('keeps an insight dismissed after a restart', async () => {
    const ports = await optInFromCard()
    await pressButton('Dismiss pattern')

    await restartApp(ports)
    await pressButton('Moss')

    expect(screen.getByText(/No new patterns/)).toBeVisible()
  })

  it('restores a dismissed insight on Undo', async () => {
    await optInFromCard()
    await pressButton('Dismiss pattern')

    await pressButton('Undo')

    expect(screen.getByText(WEIGHT_LOSS_TEXT)).toBeVisible()
  })
})

describe('the Patterns card with an endpoint', () => {
  it("does not label the device's insight AI", async () => {
    await openWithEndpoint()

    expect(screen.queryByText('AI')).toBeNull()
  })

  it.each(['AI', 'Discuss with your vet'])("labels the model's insight %s", async (label) => {
    await openWithEndpoint()

    await pressButton('1 of 2. Next pattern')

    expect(screen.getByText(label)).toBeVisible()
  })

  it("loses the model's insight when its record is deleted offline", async () => {
    const { network } = await openWithEndpoint()
    network.setOnline(false)
    await pressButton('1 of 2. Next pattern')
    await pressButton('See 4 records')
    await pressButton(/Started Methimazole/)

    await pressButton('Delete medication')
    await pressButton('Delete')

    expect(screen.getByText('This pattern is gone')).toBeVisible()
  })

  it('does not ask again after the user has opted in without AI', async () => {
    await openWithEndpoint(({ insights }) => insights.optOut())
    await pressButton('Try Patterns')

    await pressButton('Turn on without AI')

    expect(screen.queryByText('AI insights need your OK')).toBeNull()
  })

  it('shows that a call is running', async () => {
    await openWithEndpoint(({ ports }) => (ports.insightsClient.isUnresponsive = true))

    expect(screen.getByText('Asking your AI service…')).toBeVisible()
  })

  it.each(['Needs connection', WEIGHT_LOSS_TEXT])('shows %s while offline', async (text) => {
    await openWithEndpoint(({ ports }) => ports.network.setOnline(false))

    expect(screen.getByText(text)).toBeVisible()
  })

  it("adds the model's insight on reconnection", async () => {
    const { network } = await openWithEndpoint(({ ports }) => ports.network.setOnline(false))

    await runAndSettle(() => network.setOnline(true))

    expect(screen.getByText('1 of 2')).toBeVisible()
  })

  it("adds the model's insight on a retry after a refusal", async () => {
    const ports = await openWithEndpoint(({ ports }) => (ports.insightsClient.failure = 'refused'))
    ports.insightsClient.failure = undefined

    await pressButton('Try again')

    expect(screen.getByText('1 of 2')).toBeVisible()
  })

  it.each(['[removed] is limping', `To ${ENDPOINT.model} at ${ENDPOINT.address}`])(
    'shows "%s" before the first request',
    async (text) => {
      await openWithEndpoint(async ({ insights, records }) => {
        await insights.optIn(undefined)
        await insights.saveEndpoint(ENDPOINT)
        await records.saveRecord(buildVisit({ petId: 'moss', reason: 'Moss is limping' }))
      })

      await pressButton('See what would be sent')

      expect(screen.getByText(text)).toBeVisible()
    },
  )
})
