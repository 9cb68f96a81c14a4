import { registerRootComponent } from 'expo'
import { createElement, useState, type ReactElement } from 'react'
import { createProductionPorts } from '@/adapters/production_ports'
import { registerAndroidWidgetTask } from '@/adapters/widget/android_widget_task'
import { App } from '@/app/app'

/** Android also runs this file to update the widget, so the ports are created only on mount. */
function Root(): ReactElement {
  const [ports] = useState(() => createProductionPorts())
  return createElement(App, { ports })
}

registerAndroidWidgetTask()
registerRootComponent(Root)
