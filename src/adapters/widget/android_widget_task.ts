import { Platform } from 'react-native'
import {
  registerWidgetTaskHandler,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget'
import { toCalendarDate } from '@/domain/calendar/calendar_date'
import { describeWidget } from '@/domain/widget/widget_content'
import {
  parseWidgetSnapshot,
  type SnapshotFailure,
  type WidgetSnapshot,
} from '@/domain/widget/widget_snapshot'
import type { DevicePorts } from '@/ports/device/device_ports'
import { renderAndroidWidget } from '@/widgets/android/android_layout'
import { readBuildConfig } from '../build_config'
import { asyncKeyValueStorage } from '../device/async_key_value_storage'
import { readDeviceLocale } from '../device/device_locale'
import { systemClock } from '../device/system_clock'

export const SNAPSHOT_KEY = 'device/widget-snapshot'

type TaskPorts = Pick<DevicePorts, 'clock' | 'locale' | 'storage'>

export function renderSnapshot(
  snapshot: WidgetSnapshot | SnapshotFailure,
  widgetInfo: WidgetInfo,
  { clock, locale }: TaskPorts,
  scheme: string,
): WidgetRepresentation {
  const context = { today: toCalendarDate(clock.now()), locale: locale.languageTag }
  return renderAndroidWidget(describeWidget(snapshot, context), widgetInfo, scheme)
}

/**
 * Lets Android draw the widget without the app: when it is added, resized or due for its periodic
 * update. An entry point must call this synchronously, because the task starts right after it.
 */
export function registerAndroidWidgetTask(
  ports: TaskPorts = {
    clock: systemClock,
    locale: readDeviceLocale(),
    storage: asyncKeyValueStorage,
  },
  scheme: string = readBuildConfig().scheme,
): void {
  if (Platform.OS !== 'android') return
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const snapshot = await ports.storage
      .getItem(SNAPSHOT_KEY)
      .then(parseWidgetSnapshot, (): SnapshotFailure => 'unreadable')
    renderWidget(renderSnapshot(snapshot, widgetInfo, ports, scheme))
  })
}
