import PawPrint from 'lucide-react-native/icons/paw-print'
import type { ReactElement } from 'react'
import { EmptyState } from '../../components/empty_state'
import { IconArtwork } from '../../components/icon_artwork'
import { Screen } from '../../components/screen/screen'
import { useRootNavigation } from '../../navigation/routes'

/** Replaces a pet's screen when another device deletes the pet while the screen is open. */
export function MissingPetPage(): ReactElement {
  const navigation = useRootNavigation()
  return (
    <Screen title="Pet">
      <EmptyState
        artwork={<IconArtwork icon={PawPrint} tone="info" />}
        title="This pet was deleted"
        message="You can bring them back from Recently deleted, in Settings."
        action={{
          label: 'Back to Pets',
          onPress: () => navigation.popTo('Home', { screen: 'Pets' }),
        }}
      />
    </Screen>
  )
}
