import PawPrint from 'lucide-react-native/icons/paw-print'
import type { ReactElement } from 'react'
import { EmptyState } from '../../components/empty_state'
import { IconCircle } from '../../components/icon_circle'
import { Screen } from '../../components/screen/screen'
import { useRootNavigation } from '../../navigation/routes'

/** Replaces a pet's screen when another device deletes the pet while the screen is open. */
export function MissingPetPage(): ReactElement {
  const navigation = useRootNavigation()
  return (
    <Screen title="Pet">
      <EmptyState
        artwork={<IconCircle icon={PawPrint} tone="info" size={96} />}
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
