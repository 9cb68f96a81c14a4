import { screen } from '@testing-library/react-native'
import { buildPet } from '../../../../test/support/builders'
import { pressButton, renderApp, runAndSettle } from '../../../../test/support/render_app'

const PURCHASE_LABEL = 'Get Plus · $19.99 a year'

async function openPaywall(storeState = {}) {
  const { billing } = await renderApp({ tier: 'free', records: [buildPet()] })
  Object.assign(billing, storeState)
  await pressButton('Add pet')
  return billing
}

it('continues to the form of the second pet after a purchase', async () => {
  await openPaywall()

  await pressButton(PURCHASE_LABEL)

  expect(screen.getByRole('button', { name: 'Save pet' })).toBeVisible()
})

it.each([
  ['pending', /waiting for approval/],
  ['cancelled', /haven't been charged/],
  ['refused', /store declined/],
])('explains a %s purchase', async (purchaseResult, expectedText) => {
  await openPaywall({ purchaseResult })

  await pressButton(PURCHASE_LABEL)

  expect(screen.getByText(expectedText)).toBeVisible()
})

it('grants Plus when a pending purchase is approved', async () => {
  const billing = await openPaywall({ purchaseResult: 'pending' })
  await pressButton(PURCHASE_LABEL)

  await runAndSettle(() => billing.setTier('paid'))

  expect(screen.getByText(/You have Plus/)).toBeOnTheScreen()
})

it.each([
  [true, /You have Plus/],
  [false, /No active Plus purchase/],
])('reports a restore when hasEarlierPurchase is %s', async (hasEarlierPurchase, expectedText) => {
  await openPaywall({ hasEarlierPurchase })

  await pressButton('Restore purchase')

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it.each([
  ['unresponsive', 'Getting the price'],
  ['unavailable', /The store is unavailable/],
])('shows the state of an %s store', async (availability, expectedText) => {
  await openPaywall({ availability })

  expect(screen.getByText(expectedText)).toBeVisible()
})
