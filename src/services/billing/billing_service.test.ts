import { findEditDenial } from '@/domain/access/access'
import { buildCat, buildPet } from '../../../test/support/builders'
import { flushPromises, launchServices } from '../../../test/support/launch_services'

async function expireSubscription({ ports }) {
  ports.billing.setTier('free')
  await flushPromises()
}

function getStoredTier({ settings }) {
  return settings.getState().entitlement.tier
}

function getEditablePetIds({ settings, vault }) {
  return ['biscuit', 'moss'].filter(
    (petId) => !findEditDenial(vault.index, settings.getState(), petId),
  )
}

it('downgrades when the store reports that Plus has ended', async () => {
  const app = await launchServices()

  await expireSubscription(app)

  expect(getStoredTier(app)).toBe('free')
})

it('keeps the tier while the store is unreachable', async () => {
  const app = await launchServices()
  app.ports.billing.availability = 'unavailable'

  await expireSubscription(app)

  expect(getStoredTier(app)).toBe('paid')
})

it('keeps the tier while the device is offline', async () => {
  const app = await launchServices()
  app.ports.network.setOnline(false)

  await expireSubscription(app)

  expect(getStoredTier(app)).toBe('paid')
})

it('ignores a second choice of the editable pet', async () => {
  const app = await launchServices({ tier: 'free', records: [buildPet(), buildCat()] })
  await app.billing.chooseEditablePet('moss')

  await app.billing.chooseEditablePet('biscuit')

  expect(getEditablePetIds(app)).toEqual(['moss'])
})

it('makes an older pet that arrives later read-only', async () => {
  const app = await launchServices({ tier: 'free', records: [buildCat()] })

  await app.vault.merge([buildPet()], { isPendingSync: false })

  expect(getEditablePetIds(app)).toEqual(['moss'])
})
