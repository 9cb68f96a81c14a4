import { buildWeight } from '../../../test/support/builders'
import { ENDPOINT, launchWithEndpoint } from '../../../test/support/insights_setup'
import { flushPromises, relaunchServices } from '../../../test/support/launch_services'

let services
let client

beforeEach(async () => {
  services = await launchWithEndpoint()
  client = services.ports.insightsClient
})

const refreshInsights = () => services.insights.refreshInsights('moss')
const getOutcome = () => services.insights.store.getState().outcomesByPetId.moss
const addWeight = () => services.records.saveRecord(buildWeight({ petId: 'moss', grams: 4300 }))

async function setOnline(isOnline) {
  services.ports.network.setOnline(isOnline)
  await flushPromises()
}

it('makes one call for concurrent refreshes', async () => {
  await Promise.all([refreshInsights(), refreshInsights()])

  expect(client.generate).toHaveBeenCalledTimes(1)
})

it('stores no insight that fails validation', async () => {
  client.generate.mockResolvedValue([{ text: 'Your cat has hyperthyroidism.', basis: [0] }])

  await refreshInsights()

  expect(getOutcome()).toMatchObject({ status: 'succeeded', insights: [] })
})

describe('after a successful call', () => {
  beforeEach(refreshInsights)

  it('does not call again after a restart', async () => {
    services = await relaunchServices(services)

    await refreshInsights()

    expect(client.generate).toHaveBeenCalledTimes(1)
  })

  it('does not call again after an edit that leaves the payload unchanged', async () => {
    await services.records.saveRecord({ ...services.vault.getRecord('methimazole'), dose: '5 mg' })

    await refreshInsights()

    expect(client.generate).toHaveBeenCalledTimes(1)
  })

  it('calls again when the payload has changed', async () => {
    await addWeight()

    await refreshInsights()

    expect(client.generate).toHaveBeenCalledTimes(2)
  })

  it('keeps a reworded insight about the same records dismissed', async () => {
    await services.insights.dismissInsight(getOutcome().insights[0])
    await addWeight()

    await refreshInsights()

    expect(getOutcome().insights).toMatchObject([{ dismissed: true }])
  })
})

describe('after a refusal', () => {
  beforeEach(async () => {
    client.failure = 'unauthorized'
    await refreshInsights()
    client.failure = undefined
  })

  it('does not call again by itself', async () => {
    await refreshInsights()

    expect(getOutcome()).toMatchObject({ status: 'failed', failure: 'unauthorized' })
  })

  it('calls again once a new key is saved', async () => {
    await services.insights.saveEndpoint({ ...ENDPOINT, key: 'new-key' })

    await refreshInsights()

    expect(getOutcome().status).toBe('succeeded')
  })
})

describe('a queued call', () => {
  beforeEach(async () => {
    await setOnline(false)
    await refreshInsights()
  })

  it('is not sent while offline', () => {
    expect(client.generate).not.toHaveBeenCalled()
  })

  it('survives a restart', async () => {
    services = await relaunchServices(services)

    await setOnline(true)

    expect(getOutcome().status).toBe('succeeded')
  })

  it('sends the records as they are on reconnection', async () => {
    await services.records.deleteRecord('methimazole')

    await setOnline(true)

    expect(client.generate.mock.lastCall[0].medications).toEqual([])
  })

  it.each([
    ['opting out', () => services.insights.optOut()],
    ['deleting the pet', () => services.records.deleteRecord('moss')],
  ])('is cancelled by %s', async (_, cancelCall) => {
    await cancelCall()

    await setOnline(true)

    expect(client.generate).not.toHaveBeenCalled()
  })
})

describe('a running call', () => {
  let settlers

  beforeEach(async () => {
    client.generate.mockReturnValue(
      new Promise((resolve, reject) => (settlers = { resolve, reject })),
    )
    refreshInsights()
    await flushPromises()
  })

  it('is aborted by opting out', async () => {
    await services.insights.optOut()

    const [, signal] = client.generate.mock.lastCall
    expect(signal.aborted).toBe(true)
  })

  it('stores no reply that arrives after opting out', async () => {
    await services.insights.optOut()

    settlers.resolve([{ text: 'The weight fell by 7%.', basis: [0] }])
    await flushPromises()

    expect(getOutcome()).toBeUndefined()
  })

  it('is queued when the connection drops', async () => {
    await setOnline(false)

    settlers.reject(new Error('Connection lost'))
    await flushPromises()

    expect(getOutcome()).toEqual({ status: 'queued' })
  })
})
