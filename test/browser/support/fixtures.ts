import { test as base, expect } from '@playwright/test'
import { AppDriver, TODAY } from './app_driver'

/** Fixed, because reminders depend on the time of day as well as the date. */
const START_TIME = Date.parse(`${TODAY}T08:00:00-05:00`)

/** Runs in the page. `page.clock` would also replace the timers that gestures depend on. */
function shiftClock(offsetMs) {
  const getRealTime = Date.now
  Date.now = () => getRealTime() + offsetMs
}

/** Adds the `app` fixture, which fails its test on any uncaught error in the page. */
export const test = base.extend({
  app: async ({ page }, provide) => {
    const pageErrors = []
    page.on('pageerror', (error) => pageErrors.push(error.stack))
    await page.addInitScript(shiftClock, START_TIME - Date.now())
    await provide(new AppDriver(page))
    expect(pageErrors).toEqual([])
  },
})
