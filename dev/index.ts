import { registerRootComponent } from 'expo'
import { createElement, lazy, Suspense } from 'react'

// Both imports are dynamic: the phone's adapters throw in a browser, and Skia must be loaded there
// before any module of the app is.
const DevRoot = lazy(async () => {
  const { createStandIns } =
    process.env.EXPO_OS === 'web'
      ? await import('./browser/browser_stand_ins')
      : await import('./phone/phone_stand_ins')
  const standIns = await createStandIns()
  const { createDevApp } = await import('./panel/dev_app')
  return { default: await createDevApp(standIns) }
})

registerRootComponent(() => createElement(Suspense, null, createElement(DevRoot)))
