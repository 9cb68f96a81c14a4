import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { createProductionPorts } from '@/adapters/production_ports'
import { App } from '@/app/app'

const ports = createProductionPorts()

registerRootComponent(() => createElement(App, { ports }))
