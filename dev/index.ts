import { registerRootComponent } from 'expo'
import { createElement, lazy, Suspense } from 'react'
import { readBuildConfig } from '@/adapters/build_config'
import { asyncKeyValueStorage } from '@/adapters/device/async_key_value_storage'
import { readDeviceLocale } from '@/adapters/device/device_locale'
import { systemClock } from '@/adapters/device/system_clock'
import { registerAndroidWidgetTask } from '@/adapters/widget/android_widget_task'

// These imports are dynamic: the phone's adapters throw in a browser, and Skia must be loaded there
// before any screen is.
const DevRoot = lazy(async () => {
  const { createStandIns } =
    process.env.EXPO_OS === 'web'
      ? await import('./browser/browser_stand_ins')
      : await import('./phone/phone_stand_ins')
  const standIns = await createStandIns()
  const { createDevApp } = await import('./panel/dev_app')
  return { default: await createDevApp(standIns) }
})

registerAndroidWidgetTask(
  { clock: systemClock, locale: readDeviceLocale(), storage: asyncKeyValueStorage },
  readBuildConfig().scheme,
)
registerRootComponent(() => createElement(Suspense, null, createElement(DevRoot)))
