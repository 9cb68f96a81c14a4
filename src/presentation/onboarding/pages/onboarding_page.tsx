import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import { DISCLAIMER } from '@/domain/settings/disclaimer'
import { useServices } from '@/hooks/app_context'
import { useNotificationPermission } from '@/hooks/use_reminders'
import { Button } from '../../components/button'
import { RowCard } from '../../components/card'
import { useRunTask } from '../../components/feedback/use_run_task'
import { HouseholdArtwork } from '../../components/household_artwork'
import { Notice } from '../../components/notice'
import { Screen } from '../../components/screen/screen'
import { Column } from '../../components/stack'
import { Text } from '../../components/text'
import type { PageProps } from '../../navigation/routes'
import { CloudOnboardingRow } from '../../sync/components/cloud_onboarding_row'
import { NotificationPermissionRow } from '../components/notification_permission_row'

/** On a shorter screen the artwork would push the two setup rows out of view. */
const MIN_HEIGHT_FOR_ARTWORK = 640

export function OnboardingPage({ navigation }: PageProps<'Onboarding'>): ReactElement {
  const { notifications, settings, reportError } = useServices()
  const permission = useNotificationPermission()
  const isFocused = useIsFocused()
  const { height } = useWindowDimensions()
  const runTask = useRunTask()

  async function acceptDisclaimer(): Promise<void> {
    await settings.update({ hasAcceptedDisclaimer: true })
    if (permission === 'undetermined') notifications.requestPermission().catch(reportError)
    navigation.reset({ routes: [{ name: 'Home' }] })
  }

  return (
    <Screen
      footer={
        <>
          <Notice message={DISCLAIMER} />
          <Button label="Accept and continue" onPress={() => runTask(acceptDisclaimer)} />
        </>
      }
    >
      {isFocused && <StatusBar style="auto" />}
      <Column gap="lg" justify="center" style={{ flexGrow: 1 }}>
        {height >= MIN_HEIGHT_FOR_ARTWORK && <HouseholdArtwork />}
        <Text role="heading" variant="display" align="center">
          Every record and due date, in your pocket
        </Text>
        <Text color="muted" align="center">
          {'Tailkeep keeps it all on your phone.\nNo account, no ads.'}
        </Text>
        <RowCard>
          <NotificationPermissionRow />
          <CloudOnboardingRow />
        </RowCard>
      </Column>
    </Screen>
  )
}
