import { registerRootComponent } from 'expo'
import { createElement, lazy, Suspense } from 'react'
import { Text } from 'react-native'
import { registerAndroidWidgetTask } from '@/adapters/widget/android_widget_task'
import type { Ports } from '@/ports/ports'
import type { StandIns } from './panel/dev_controls'

/** Only one side is imported, because the phone's adapters throw in a browser. */
async function loadStandIns(): Promise<StandIns<Ports>> {
  if (process.env.EXPO_OS === 'web') {
    const { createBrowserStandIns } = await import('./browser/browser_stand_ins')
    return createBrowserStandIns()
  } else {
    const { createPhoneStandIns } = await import('./phone/phone_stand_ins')
    return createPhoneStandIns()
  }
}

// In a browser the stand-ins load Skia, which must precede every module of the app.
const DevRoot = lazy(async () => {
  const standIns = await loadStandIns()
  const { createDevApp } = await import('./panel/dev_app')
  return { default: await createDevApp(standIns) }
})

const fallback = createElement(
  Text,
  { style: { margin: 'auto', padding: 24, textAlign: 'center' } },
  'Building the app. The first start takes about a minute.',
)

registerAndroidWidgetTask()
registerRootComponent(() => createElement(Suspense, { fallback }, createElement(DevRoot)))
