import { StatusBar } from 'expo-status-bar'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { IconArtwork } from '../../components/icon_artwork'
import { Screen } from '../../components/screen/screen'
import { EmergencyVetList } from '../../emergency/components/emergency_vet_list'

export function CrashPage({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <Screen footer={<Button label="Back to Pets" onPress={onRetry} />}>
      <StatusBar style="auto" />
      <EmptyState
        artwork={<IconArtwork icon={TriangleAlert} tone="warning" />}
        title="Something went wrong"
        message="That screen couldn't be shown. Everything you saved is safe."
      />
      <EmergencyVetList />
    </Screen>
  )
}
