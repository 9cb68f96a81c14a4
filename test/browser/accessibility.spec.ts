import { expect } from '@playwright/test'
import { findSeriousViolations, findSmallTargets } from './support/accessibility_checks'
import { test } from './support/fixtures'
import { inspectColorSchemes, loadScenes } from './support/scenes'

for (const [name, openScene] of loadScenes()) {
  test(`${name} is accessible`, async ({ app, page }) => {
    await openScene(app)

    const violations = await inspectColorSchemes(app, () => findSeriousViolations(page))

    expect.soft(violations).toEqual({ light: [], dark: [] })
    expect(await findSmallTargets(page)).toEqual([])
  })
}

test.describe('the accessibility checks', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchEmpty()
    await app.prepareForCapture()
  })

  test('report a button without a label', async ({ app, page }) => {
    await app.getButton('Cloud sync').evaluate((button) => button.removeAttribute('aria-label'))

    expect(await findSeriousViolations(page)).toMatchObject([{ ruleId: 'button-name' }])
  })

  test('report text with low contrast in the dark scheme only', async ({ app, page }) => {
    await page.addStyleTag({ content: '[aria-label="Add pet"] * { color: black !important }' })

    const violations = await inspectColorSchemes(app, () => findSeriousViolations(page))

    expect(violations).toMatchObject({ light: [], dark: [{ ruleId: 'color-contrast' }] })
  })

  test('report a target that is 43 pt high', async ({ app, page }) => {
    await app.getButton('Add pet').evaluate((button) => (button.style.minHeight = '43px'))

    expect(await findSmallTargets(page)).toEqual([{ name: 'Add pet', size: 43 }])
  })
})
