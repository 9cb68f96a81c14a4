import { createWidget } from 'expo-widgets'
import type { WidgetSnapshot } from '@/domain/widget/widget_snapshot'
import { createWidgetTimeline } from '@/domain/widget/widget_timeline'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { WidgetPorts } from '@/ports/widget/widget_ports'
import { renderHomeScreenWidget } from '@/widgets/ios/home_screen_layout'
import { renderLockScreenWidget } from '@/widgets/ios/lock_screen_layout'
import { toHomeScreenProps, toLockScreenProps } from '@/widgets/ios/widget_props'
import { HOME_SCREEN_WIDGET_NAME, LOCK_SCREEN_WIDGET_NAME } from '@/widgets/widget_names'
import { getArtworkUri, installArtwork } from './ios_artwork'

export function createPlatformWidget({ clock, locale }: DevicePorts, scheme: string): WidgetPorts {
  // Creating a widget stores its layout in the App Group, where the extension reads it.
  const homeScreenWidget = createWidget(HOME_SCREEN_WIDGET_NAME, renderHomeScreenWidget)
  const lockScreenWidget = createWidget(LOCK_SCREEN_WIDGET_NAME, renderLockScreenWidget)
  const context = { scheme, getArtworkUri }

  function updateTimelines(snapshot: WidgetSnapshot): void {
    const timeline = createWidgetTimeline(snapshot, clock.now(), locale.languageTag)
    const entries = timeline.map(({ startsAt, content }) => ({ date: new Date(startsAt), content }))
    homeScreenWidget.updateTimeline(
      entries.map(({ date, content }) => ({ date, props: toHomeScreenProps(content, context) })),
    )
    lockScreenWidget.updateTimeline(
      entries.map(({ date, content }) => ({ date, props: toLockScreenProps(content, context) })),
    )
  }

  return {
    widgetStore: {
      // The dates must reach the widget even when its artwork cannot be copied.
      write: (snapshot) => installArtwork().finally(() => updateTimelines(snapshot)),
    },
    widgetHost: { platform: 'ios', requestPin: async () => false },
  }
}
