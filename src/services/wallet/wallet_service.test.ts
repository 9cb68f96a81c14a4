import { buildPet, buildVaccine } from '../../../test/support/builders'
import {
  flushPromises,
  launchServices,
  relaunchServices,
} from '../../../test/support/launch_services'

const RECORDS = [buildPet(), buildVaccine()]

async function requestOffline() {
  const services = await launchServices({ records: RECORDS })
  services.ports.network.setOnline(false)
  await services.wallet.requestCard('biscuit')
  return services
}

async function requestFromSigner(availability) {
  const services = await launchServices({ records: RECORDS })
  services.ports.passSigner.availability = availability
  await services.wallet.requestCard('biscuit')
  services.ports.passSigner.availability = 'available'
  return services
}

async function restoreConnection({ network }) {
  network.setOnline(true)
  await flushPromises()
}

it('refuses a request on the free tier', async () => {
  const { wallet } = await launchServices({ records: RECORDS, tier: 'free' })

  await expect(wallet.requestCard('biscuit')).rejects.toMatchObject({ denial: 'paidFeature' })
})

it('adds one pass for a double tap', async () => {
  const { wallet, ports } = await launchServices({ records: RECORDS })

  await Promise.all([wallet.requestCard('biscuit'), wallet.requestCard('biscuit')])

  expect(ports.passLibrary.addedCards).toHaveLength(1)
})

it('does not report a pass as added when the user cancels the system sheet', async () => {
  const { wallet, ports } = await launchServices({ records: RECORDS })
  ports.passLibrary.addPass.mockResolvedValueOnce('cancelled')

  await wallet.requestCard('biscuit')

  expect(wallet.store.getState().biscuit).toBe('cancelled')
})

it("puts the pet's photo on the card", async () => {
  const { wallet, ports } = await launchServices({
    records: [buildPet({ photoPath: 'files/photo.jpg' })],
  })
  await ports.documentFiles.write('files/photo.jpg', 'photo content')

  await wallet.requestCard('biscuit')

  expect(ports.passLibrary.addedCards[0].images.thumbnail).toContain(btoa('photo content'))
})

describe('a request made offline', () => {
  it('still needs a connection after a restart', async () => {
    const { wallet } = await relaunchServices(await requestOffline())

    expect(wallet.store.getState().biscuit).toBe('needsConnection')
  })

  it('completes only once', async () => {
    const services = await requestOffline()
    await restoreConnection(services.ports)

    const { ports } = await relaunchServices(services)

    expect(ports.passLibrary.addedCards).toHaveLength(1)
  })

  it('uses the records as they are when it completes', async () => {
    const { records, ports } = await requestOffline()
    await records.saveRecord(buildPet({ name: 'Sir Biscuit' }))

    await restoreConnection(ports)

    expect(ports.passLibrary.addedCards).toMatchObject([{ petName: 'Sir Biscuit' }])
  })

  it.each([
    ['the user cancels it', ({ wallet }) => wallet.cancelRequest('biscuit')],
    ['its pet is deleted', ({ records }) => records.deleteRecord('biscuit')],
    ['Plus lapses', ({ settings }) => settings.update({ entitlement: { tier: 'free' } })],
  ])('is dropped when %s', async (_, applyChange) => {
    const services = await requestOffline()
    await applyChange(services)

    await restoreConnection(services.ports)

    expect(services.ports.passLibrary.addedCards).toEqual([])
  })

  it('waits while the app is in the background', async () => {
    const { ports } = await requestOffline()
    ports.lifecycle.enterBackground()

    await restoreConnection(ports)

    expect(ports.passLibrary.addedCards).toEqual([])
  })

  it('completes on return to the foreground', async () => {
    const { ports } = await requestOffline()
    ports.lifecycle.enterBackground()
    await restoreConnection(ports)

    ports.lifecycle.enterForeground()
    await flushPromises()

    expect(ports.passLibrary.addedCards).toHaveLength(1)
  })
})

describe('a signer that fails', () => {
  it.each([
    ['unreachable', 'needsConnection'],
    ['refusing', 'failed'],
  ])('when %s gives the status %s', async (availability, expectedStatus) => {
    const { wallet } = await requestFromSigner(availability)

    expect(wallet.store.getState().biscuit).toBe(expectedStatus)
  })

  it('is retried 30 seconds after it was unreachable', async () => {
    const { ports } = await requestFromSigner('unreachable')

    ports.clock.advanceBy(30_000)
    await flushPromises()

    expect(ports.passLibrary.addedCards).toHaveLength(1)
  })

  it('is not retried after it refused', async () => {
    const { ports } = await relaunchServices(await requestFromSigner('refusing'))

    expect(ports.passLibrary.addedCards).toEqual([])
  })
})
