import { spawnSync } from 'node:child_process'
import { resolve } from 'node:path'

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2)
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [--grep SCENE_NAME]')
  process.exit(2)
}

const { status } = spawnSync(
  'playwright',
  ['test', '--project=screenshots', ...playwrightArguments],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: resolve(outputDirectory) },
  },
)
process.exit(status ?? 1)
