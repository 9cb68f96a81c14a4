import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { readBuildConfig } from '@/adapters/build_config'
import { createProductionPorts } from '@/adapters/production_ports'
import { registerAndroidWidgetTask } from '@/adapters/widget/android_widget_task'
import { App } from '@/app/app'

const ports = createProductionPorts()

registerAndroidWidgetTask(ports, readBuildConfig().scheme)
registerRootComponent(() => createElement(App, { ports }))
