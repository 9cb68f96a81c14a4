import ScanSearch from 'lucide-react-native/icons/scan-search'
import type { ReactElement } from 'react'
import { Button, type Action } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { IconArtwork } from '../../components/icon_artwork'
import { CloseButton } from '../../components/screen/header'
import { Screen } from '../../components/screen/screen'
import { ManualEntryButton } from './manual_entry_button'

interface FailureStepProps {
  petId: string | undefined
  message: string
  retryAction: Action
}

export function FailureStep({ petId, message, retryAction }: FailureStepProps): ReactElement {
  const footer = (
    <>
      <Button {...retryAction} />
      <ManualEntryButton petId={petId} />
    </>
  )
  return (
    <Screen title="Scan" leading={<CloseButton />} petId={petId} footer={footer}>
      <EmptyState
        artwork={<IconArtwork icon={ScanSearch} tone="warning" />}
        title="Couldn't read this document"
        message={message}
      />
    </Screen>
  )
}
