import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { describeWidget } from '@/domain/widget/widget_content'
import { createWidgetSnapshot } from '@/domain/widget/widget_snapshot'
import { usePorts } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useReminders } from '@/hooks/use_reminders'
import { useVaultIndex } from '@/hooks/use_vault'
import { Button } from '../../components/button'
import { toOptions } from '../../components/chip_group'
import { useRunTask } from '../../components/feedback/use_run_task'
import { Notice } from '../../components/notice'
import { Screen } from '../../components/screen/screen'
import { Section } from '../../components/section'
import { SegmentedControl } from '../../components/segmented_control'
import { StepList } from '../../components/step_list'
import { Text } from '../../components/text'
import { WidgetPreview, type PreviewSize } from '../components/widget_preview'

const SIZE_OPTIONS = {
  ios: toOptions<PreviewSize>({ wide: 'Medium', compact: 'Small', lockScreen: 'Lock Screen' }),
  android: toOptions({ wide: 'Wide', compact: 'Compact' }),
}

const HOME_SCREEN_STEPS = {
  ios: [
    'Touch and hold an empty spot on your Home Screen.',
    'Tap Edit, then Add Widget. On older iPhones, tap +.',
    'Search for Tailkeep, pick a size and tap Add Widget.',
  ],
  android: [
    'Touch and hold an empty spot on your home screen.',
    'Tap Widgets, find Tailkeep and drag it into place.',
    'To resize it, touch and hold it, then drag an edge.',
  ],
}

const LOCK_SCREEN_STEPS = [
  'Touch and hold your Lock Screen, then tap Customize.',
  'Choose the Lock Screen and tap Add Widgets.',
  'Pick Tailkeep, then tap a widget.',
]

export function WidgetPage(): ReactElement {
  const { widgetHost } = usePorts()
  const { platform } = widgetHost
  const runTask = useRunTask()
  const snapshot = createWidgetSnapshot(useVaultIndex(), useReminders())
  const content = describeWidget(snapshot, useDisplayContext())
  const [size, setSize] = useState<PreviewSize>('wide')
  const [isPinUnsupported, setIsPinUnsupported] = useState(false)
  const canPin = platform === 'android' && !isPinUnsupported

  async function requestPin(): Promise<void> {
    setIsPinUnsupported(!(await widgetHost.requestPin()))
  }

  const pinButton = (
    <Button
      icon={Plus}
      label="Add to home screen"
      onPress={() => runTask(requestPin, "Couldn't add the widget. Follow the steps instead.")}
    />
  )

  return (
    <Screen title="Widget" footer={canPin && pinButton}>
      <WidgetPreview content={content} size={size} />
      <SegmentedControl
        label="Widget size"
        options={SIZE_OPTIONS[platform]}
        value={size}
        onChange={setSize}
      />
      {isPinUnsupported ? (
        <Notice
          tone="warning"
          message="Your home screen doesn't let apps add widgets. Follow the steps below."
        />
      ) : (
        <Text variant="caption" align="center">
          It updates by itself, and shows only the pet, what is due and when.
        </Text>
      )}
      <Section title={canPin ? 'To add it by hand' : 'How to add it'}>
        <StepList steps={size === 'lockScreen' ? LOCK_SCREEN_STEPS : HOME_SCREEN_STEPS[platform]} />
      </Section>
    </Screen>
  )
}
