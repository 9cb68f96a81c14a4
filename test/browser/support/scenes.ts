import { readdirSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'

const SCENE_DIRECTORY = join(__dirname, '../scenes')
const loadModule = createRequire(__filename)

/** Returns `[name, openScene]` for each screen state that a file in `scenes/` exports as `SCENES`. */
export function loadScenes() {
  return readdirSync(SCENE_DIRECTORY).flatMap((fileName) =>
    Object.entries(loadModule(join(SCENE_DIRECTORY, fileName)).SCENES),
  )
}

/** Calls `inspect` once in each colour scheme, with the dev panel hidden. */
export async function inspectColorSchemes(app, inspect) {
  await app.page.addStyleTag({ content: '[data-testid="dev-panel"] { display: none }' })
  for (const colorScheme of ['light', 'dark']) {
    await app.page.emulateMedia({ colorScheme })
    await app.waitUntilStable()
    await inspect(colorScheme)
  }
}
