import type { WidgetSnapshot } from '@/domain/widget/widget_snapshot'

/** The store that the app shares with the platform's widgets. */
export interface WidgetStore {
  /** Replaces the snapshot and refreshes the widgets. Calls must not overlap. */
  write(snapshot: WidgetSnapshot): Promise<void>
}

/** The home screen. */
export interface WidgetHost {
  readonly platform: 'ios' | 'android'
  /** Shows the system's prompt to add the widget. Resolves to false when there is no such prompt. */
  requestPin(): Promise<boolean>
}

export interface WidgetPorts {
  widgetStore: WidgetStore
  widgetHost: WidgetHost
}
