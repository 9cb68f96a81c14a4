import MoonStar from 'lucide-react-native/icons/moon-star'
import type { ReactElement } from 'react'
import { useServices } from '@/hooks/app_context'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { useRunTask } from '../../components/feedback/use_run_task'
import { IconArtwork } from '../../components/icon_artwork'
import { Screen } from '../../components/screen/screen'
import { StepList } from '../../components/step_list'
import { useOpenAppSettings } from '../../components/use_open_app_settings'
import type { PageProps } from '../../navigation/routes'

const STEPS = [
  'Tap Open settings below.',
  'Turn off “Pause app activity if unused”. Some phones call it “Manage app if unused”.',
  'Come back to Tailkeep.',
]

export function HibernationGuidePage({ navigation }: PageProps<'HibernationGuide'>): ReactElement {
  const { settings } = useServices()
  const runTask = useRunTask()
  const settingsAction = useOpenAppSettings()

  async function finishGuide(): Promise<void> {
    await settings.update({ hasSeenHibernationGuide: true })
    navigation.goBack()
  }

  return (
    <Screen
      title="Reliable reminders"
      footer={
        <>
          <Button {...settingsAction} />
          <Button
            isCompact
            variant="text"
            label="I've done this"
            onPress={() => runTask(finishGuide)}
          />
        </>
      }
    >
      <EmptyState
        artwork={<IconArtwork icon={MoonStar} tone="weight" />}
        title="Don't let Android pause Tailkeep"
        message="A paused app can't send notifications, and a booster may be a year away."
      />
      <StepList steps={STEPS} />
    </Screen>
  )
}
