import type { ReactElement } from 'react'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { HouseholdArtwork } from '../../components/household_artwork'
import { Screen } from '../../components/screen/screen'
import { useRootNavigation } from '../../navigation/routes'
import { useAnnouncement } from '../use_announcement'

const TITLE = 'Backup restored'

export function RestoreDoneScreen(): ReactElement {
  const navigation = useRootNavigation()
  useAnnouncement(TITLE)
  return (
    <Screen
      title="Restore"
      footer={
        <Button
          label="See your pets"
          onPress={() => navigation.popTo('Home', { screen: 'Pets' })}
        />
      }
    >
      <EmptyState
        artwork={<HouseholdArtwork />}
        title={TITLE}
        message="Your records are on this phone, along with their reminders."
      />
    </Screen>
  )
}
