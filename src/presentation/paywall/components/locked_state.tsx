import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement, ReactNode } from 'react'
import { Badge } from '../../components/badge'
import { EmptyState } from '../../components/empty_state'
import { Column } from '../../components/stack'
import { useRootNavigation } from '../../navigation/routes'

interface LockedStateProps {
  artwork: ReactNode
  title: string
  message: string
}

/** Fills the screen of a paid feature on the free tier. */
export function LockedState({ artwork, ...texts }: LockedStateProps): ReactElement {
  const navigation = useRootNavigation()
  return (
    <EmptyState
      {...texts}
      artwork={
        <Column gap="lg" align="center">
          {artwork}
          <Badge icon={Lock} tone="info" label="Tailkeep Plus" />
        </Column>
      }
      action={{ label: 'Unlock with Plus', onPress: () => navigation.navigate('Paywall') }}
    />
  )
}
