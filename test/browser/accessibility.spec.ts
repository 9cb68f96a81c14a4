import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'
import { test } from './support/fixtures'
import { inspectColorSchemes, loadScenes } from './support/scenes'

const MIN_TARGET_SIZE = 44
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'switch',
  'tab',
  'textbox',
]

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, any }) => `${id}: ${html.slice(0, 200)} ${any[0]?.message ?? ''}`),
    )
}

async function findSmallTargets(page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((union, locator) =>
    union.or(locator),
  )
  const targets = await controls.evaluateAll((elements) =>
    elements.map((element) => ({
      name: element.ariaLabel ?? element.textContent,
      size: Math.min(element.offsetWidth, element.offsetHeight),
    })),
  )
  return targets.filter(({ size }) => size < MIN_TARGET_SIZE)
}

for (const [name, openScene] of loadScenes()) {
  test(`${name} is accessible`, async ({ app, page }) => {
    await openScene(app)

    await inspectColorSchemes(app, async (colorScheme) => {
      expect.soft(await findSeriousViolations(page), `axe violations in ${colorScheme}`).toEqual([])
    })
    expect(await findSmallTargets(page), 'touch targets').toEqual([])
  })
}
