import { useCallback, useState, type ReactElement } from 'react'
import { Platform } from 'react-native'
import { describePrice, type Product } from '@/domain/access/product'
import { usePorts, useServices } from '@/hooks/app_context'
import { useAsyncValue } from '@/hooks/use_async_value'
import { Button } from '../../components/button'
import { Notice } from '../../components/notice'
import { Text } from '../../components/text'

const OUTCOME_NOTICES = {
  purchased: undefined,
  restored: undefined,
  pending: {
    tone: 'info',
    message: 'Your purchase is waiting for approval. Plus starts as soon as it is approved.',
  },
  cancelled: { tone: 'info', message: "Cancelled. You haven't been charged." },
  refused: {
    tone: 'danger',
    message: 'The store declined the purchase. Check your payment method, then try again.',
  },
  notFound: {
    tone: 'warning',
    message: 'No active Plus purchase was found for this store account.',
  },
  unavailable: {
    tone: 'warning',
    message: 'The store is unavailable. Check your connection, then try again.',
  },
} as const

type Outcome = keyof typeof OUTCOME_NOTICES

export function PurchaseControls(): ReactElement {
  const { billing: store } = usePorts()
  const { billing, reportError } = useServices()
  const [runningRequest, setRunningRequest] = useState<'purchase' | 'restore'>()
  const [outcome, setOutcome] = useState<Outcome>()
  const product = useAsyncValue(
    useCallback(async () => requireProduct(await store.products()), [store]),
  )
  const notice = outcome && OUTCOME_NOTICES[outcome]

  async function runRequest(
    name: 'purchase' | 'restore',
    request: () => Promise<Outcome>,
  ): Promise<void> {
    setOutcome(undefined)
    setRunningRequest(name)
    try {
      setOutcome(await request())
    } catch (error) {
      reportError(error)
      setOutcome('unavailable')
    }
    setRunningRequest(undefined)
  }

  if (product.status === 'loading') {
    return <Button isBusy variant="tinted" label="Getting the price" onPress={() => undefined} />
  }
  if (product.status === 'failed') {
    return Platform.OS === 'android' ? (
      <Notice message="The store is unavailable in this edition. On Android, Tailkeep Plus is a separate paid edition. A backup from Settings moves your records into it." />
    ) : (
      <Notice
        {...OUTCOME_NOTICES.unavailable}
        actions={[{ label: 'Try again', onPress: product.retry }]}
      />
    )
  }
  return (
    <>
      {notice && <Notice {...notice} />}
      <Button
        label={`Get Plus · ${describePrice(product.value)}`}
        isBusy={runningRequest === 'purchase'}
        isDisabled={runningRequest === 'restore'}
        onPress={() => runRequest('purchase', () => billing.purchaseProduct(product.value.id))}
      />
      {product.value.period && (
        <Text variant="badge" weight="regular" align="center">
          Renews until you cancel it in your store account.
        </Text>
      )}
      <Button
        isCompact
        variant="text"
        label="Restore purchase"
        isBusy={runningRequest === 'restore'}
        isDisabled={runningRequest === 'purchase'}
        onPress={() => runRequest('restore', billing.restorePurchase)}
      />
    </>
  )
}

function requireProduct([product]: Product[]): Product {
  if (!product) throw new Error('Billing.products() returned no product')
  return product
}
