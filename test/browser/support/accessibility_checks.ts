import AxeBuilder from '@axe-core/playwright'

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

export async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ ruleId: id, html, failureSummary })),
    )
}

export async function findSmallTargets(page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((union, locator) =>
    union.or(locator),
  )
  const targets = await controls.evaluateAll((elements) =>
    elements
      // A toast can expire between the query and this callback.
      .filter((element) => element.isConnected)
      .map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
  )
  return targets.filter(({ size }) => size < MIN_TARGET_SIZE)
}
