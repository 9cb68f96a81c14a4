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

/** Returns the result of `inspect` for each colour scheme, with the dev panel hidden. */
export async function inspectColorSchemes(app, inspect) {
  await app.prepareForCapture()
  const results = {}
  for (const colorScheme of ['light', 'dark']) {
    await app.page.emulateMedia({ colorScheme })
    results[colorScheme] = await app.inspectStableFrame(() => inspect(colorScheme))
  }
  return results
}
