import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'
import { createDeviceFakes } from '../../../test/fakes/device_fakes'
import { createBillingAdapters } from './billing_adapters'

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }))

function createBilling(includedTier, entitledProductIds = []) {
  requireNativeModule.mockReturnValue({
    getProducts: async (ids) => ids.map((id) => ({ id, displayPrice: '€19.99' })),
    getEntitledProductIds: async () => entitledProductIds,
  })
  return createBillingAdapters(createDeviceFakes(), { includedTier }).billing
}

it('grants Plus in a paid-up-front build', async () => {
  expect(await createBilling('paid').entitlement()).toMatchObject({ tier: 'paid' })
})

it('grants nothing for another product', async () => {
  expect(await createBilling('free', ['app.other']).entitlement()).toMatchObject({ tier: 'free' })
})

it('reads a purchase from StoreKit on iOS only', async () => {
  const { tier } = await createBilling('free', ['app.tailkeep.plus']).entitlement()

  expect(tier).toBe(Platform.OS === 'ios' ? 'paid' : 'free')
})

it('reports the store as unavailable on Android only', async () => {
  const [{ status }] = await Promise.allSettled([createBilling('free').products()])

  expect(status).toBe(Platform.OS === 'android' ? 'rejected' : 'fulfilled')
})
