import { test as base, expect } from '@playwright/test'
import { AppDriver } from './app_driver'

/** Adds the `app` fixture, which fails its test on any uncaught error in the page. */
export const test = base.extend({
  app: async ({ page }, provide) => {
    const pageErrors = []
    page.on('pageerror', (error) => pageErrors.push(error.stack))
    await provide(new AppDriver(page))
    expect(pageErrors).toEqual([])
  },
})
