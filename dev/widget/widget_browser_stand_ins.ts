import { skipRepeatedWrites } from '@/adapters/widget/repeated_writes'
import type { WidgetSnapshot } from '@/domain/widget/widget_snapshot'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { WidgetHost, WidgetPorts } from '@/ports/widget/widget_ports'
import { logActivity } from '../panel/activity_log'
import type { StandIns } from '../panel/dev_controls'

export function createWidgetBrowserStandIns({ clock }: DevicePorts): StandIns<WidgetPorts> {
  let supportsPinning = true
  const widgetHost = {
    platform: 'android' as WidgetHost['platform'],
    async requestPin() {
      logActivity('Asked to add the widget')
      return supportsPinning
    },
  }
  return {
    ports: { widgetHost, widgetStore: skipRepeatedWrites({ write: logSnapshot }, clock) },
    switches: [
      {
        label: 'iPhone widget instructions',
        onChange(isOn) {
          widgetHost.platform = isOn ? 'ios' : 'android'
        },
      },
      {
        label: 'Launcher cannot add widgets',
        onChange(isOn) {
          supportsPinning = !isOn
        },
      },
    ],
  }
}

async function logSnapshot({ items }: WidgetSnapshot): Promise<void> {
  const rows = items.map(({ title, petName, dueOn }) => `${title} (${petName}, ${dueOn})`)
  logActivity(`Widget: ${rows.join(', ') || 'empty'}`)
}
