import { buildPet, buildVet, buildVisit } from '../../../test/support/builders'
import {
  buildWeightLossRecords,
  ENDPOINT,
  launchWithEndpoint,
} from '../../../test/support/insights_setup'
import { flushPromises, launchServices } from '../../../test/support/launch_services'

const OTHER_ADDRESS = 'https://other.example.com/v1/chat/completions'

async function erasePet({ records, deletedPets, vault }, petId) {
  await records.deleteRecord(petId)
  await deletedPets.purgePet(vault.getRecord(petId))
  await flushPromises()
}

describe('consent', () => {
  it('is needed before a saved endpoint is called', async () => {
    const { insights, ports } = await launchServices({ records: buildWeightLossRecords() })
    await insights.saveEndpoint(ENDPOINT)

    await insights.refreshInsights('moss')

    expect(ports.createInsightsClient).not.toHaveBeenCalled()
  })

  it('given without an endpoint does not cover a later one', async () => {
    const { insights, ports } = await launchServices({ records: buildWeightLossRecords() })
    await insights.optIn(undefined)
    await insights.saveEndpoint(ENDPOINT)

    await insights.refreshInsights('moss')

    expect(ports.createInsightsClient).not.toHaveBeenCalled()
  })

  it('does not cover a changed address', async () => {
    const { insights, ports } = await launchWithEndpoint()
    await insights.saveEndpoint({ ...ENDPOINT, address: OTHER_ADDRESS })

    await insights.refreshInsights('moss')

    expect(ports.createInsightsClient).not.toHaveBeenCalled()
  })
})

describe('the key', () => {
  it('is absent from ordinary storage', async () => {
    const { ports } = await launchWithEndpoint()

    expect([...ports.storage.values.values()].join()).not.toContain(ENDPOINT.key)
  })

  it('is kept when the same address is saved with an empty key', async () => {
    const { insights, ports } = await launchWithEndpoint()
    await insights.saveEndpoint({ address: 'ai.example.com', model: 'large', key: '' })

    await insights.refreshInsights('moss')

    expect(ports.createInsightsClient).toHaveBeenCalledWith({ ...ENDPOINT, model: 'large' })
  })

  it('is not sent to a changed address', async () => {
    const { insights, ports } = await launchWithEndpoint()
    await insights.saveEndpoint({ ...ENDPOINT, address: OTHER_ADDRESS, key: '' })
    await insights.optIn(OTHER_ADDRESS)

    await insights.refreshInsights('moss')

    const expectedConnection = { address: OTHER_ADDRESS, model: ENDPOINT.model, key: undefined }
    expect(ports.createInsightsClient).toHaveBeenCalledWith(expectedConnection)
  })

  it('of a new address is not sent to the old one after a partial save', async () => {
    const { insights, ports } = await launchWithEndpoint()
    ports.storage.failsWrites = true
    await Promise.allSettled([insights.saveEndpoint({ ...ENDPOINT, address: OTHER_ADDRESS })])
    ports.storage.failsWrites = false

    await insights.refreshInsights('moss')

    expect(ports.createInsightsClient).toHaveBeenCalledWith({ ...ENDPOINT, key: undefined })
  })

  it('is erased with its endpoint', async () => {
    const { insights, ports } = await launchWithEndpoint()

    await insights.removeEndpoint()

    expect(await ports.secureStorage.getAllKeys()).toEqual([])
  })
})

describe('a name that the vault no longer holds', () => {
  const pet = buildPet({ name: 'Rex' })
  const vet = buildVet({ name: 'Okafor' })
  const visit = buildVisit({ petId: 'moss', reason: 'Bitten by Rex, saw Okafor' })

  it.each([
    ['a renamed pet', ({ records }) => records.saveRecord({ ...pet, name: 'Duke' })],
    ['an erased pet', (services) => erasePet(services, pet.id)],
    ['a deleted vet', ({ records }) => records.deleteRecord(vet.id)],
  ])('is still removed for %s', async (_, removeName) => {
    const records = [...buildWeightLossRecords(), pet, vet, visit]
    const services = await launchWithEndpoint({ records })
    await removeName(services)

    await services.insights.refreshInsights('moss')

    const [payload] = services.ports.insightsClient.generate.mock.lastCall
    expect(payload.visits[0].reason).toBe('Bitten by [removed], saw [removed]')
  })
})

it("erases a pet's stored insights with the pet", async () => {
  const services = await launchWithEndpoint()
  await services.insights.refreshInsights('moss')

  await erasePet(services, 'moss')

  expect(await services.ports.storage.getItem('device/insights')).not.toContain('Methimazole')
})

it('keeps nothing about the pets in storage after opting out', async () => {
  const { insights, ports } = await launchWithEndpoint()
  await insights.refreshInsights('moss')

  await insights.optOut()

  expect(await ports.storage.getItem('device/insights')).not.toMatch(/moss|methimazole/i)
})
