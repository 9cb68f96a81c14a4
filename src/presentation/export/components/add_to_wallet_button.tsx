import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactElement } from 'react'
import { useServices } from '@/hooks/app_context'
import { useWalletCardStatus } from '@/hooks/use_exports'
import { Button } from '../../components/button'
import { useRunTask } from '../../components/feedback/use_run_task'

export function AddToWalletButton({ petId }: { petId: string }): ReactElement {
  const { wallet } = useServices()
  const runTask = useRunTask()
  const status = useWalletCardStatus(petId)
  if (status === 'needsConnection') {
    return (
      <Button
        variant="outline"
        label="Cancel this card"
        onPress={() => runTask(() => wallet.cancelRequest(petId))}
      />
    )
  }
  return (
    <Button
      icon={Wallet}
      label={status === 'failed' ? 'Try again' : 'Add to wallet'}
      isBusy={status === 'creating'}
      onPress={() => runTask(() => wallet.requestCard(petId))}
    />
  )
}
