import { requestPinWidget, requestWidgetUpdate } from 'react-native-android-widget'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { WidgetPorts } from '@/ports/widget/widget_ports'
import { HOME_SCREEN_WIDGET_NAME as widgetName } from '@/widgets/widget_names'
import { renderSnapshot, SNAPSHOT_KEY } from './android_widget_task'

export function createPlatformWidget(device: DevicePorts, scheme: string): WidgetPorts {
  return {
    widgetStore: {
      async write(snapshot) {
        await device.storage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot))
        await requestWidgetUpdate({
          widgetName,
          renderWidget: (widgetInfo) => renderSnapshot(snapshot, widgetInfo, device, scheme),
        })
      },
    },
    widgetHost: { platform: 'android', requestPin: () => requestPinWidget({ widgetName }) },
  }
}
