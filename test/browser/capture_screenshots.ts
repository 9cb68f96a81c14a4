import { join } from 'node:path'
import { test } from './support/fixtures'
import { inspectColorSchemes, loadScenes } from './support/scenes'

const PHONES = [
  {
    width: 390,
    height: 844,
    insets: { top: 47, bottom: 34 },
    sampleAction: 'Load sample household',
  },
  {
    width: 320,
    height: 568,
    insets: { top: 20, bottom: 0 },
    sampleAction: 'Load it with long names',
  },
]

/** Toasts from the steps that lead to a scene, which would cover a part of it. */
const SETUP_TOAST_PATTERN =
  /^(Saved( \d+ records?)?|Deleted|Connected|Invite sent|You joined the family)$/

for (const [name, openScene] of loadScenes()) {
  for (const { width, height, insets, sampleAction } of PHONES) {
    test(`${name} at ${width}`, async ({ app, page, context }) => {
      await page.setViewportSize({ width, height })
      app.sampleAction = sampleAction
      await openScene(app)
      await app.getText(SETUP_TOAST_PATTERN).waitFor({ state: 'hidden' })

      // Set last: in a browser, insets make the toast library's empty containers intercept clicks.
      const session = await context.newCDPSession(page)
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets })

      await inspectColorSchemes(app, (colorScheme) =>
        page.screenshot({
          path: join(process.env.SCREENSHOT_DIRECTORY, `${name}.${width}.${colorScheme}.png`),
        }),
      )
    })
  }
}
