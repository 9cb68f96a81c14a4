import { transformFileSync } from '@babel/core'
import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { createContext, runInContext, runInNewContext } from 'node:vm'

const PACKAGE_DIRECTORY = dirname(require.resolve('expo-widgets/package.json'))

/** Returns the script that the widget extension runs, built as expo-widgets' Xcode phase does. */
export function buildWidgetRuntime() {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'tailkeep-widgets-'))
  const outputPath = join(outputDirectory, 'ExpoWidgets.bundle')
  const commandArguments = [
    [require.resolve('expo/bin/cli'), 'export:embed', '--skip-server'],
    ['--platform', 'ios'],
    ['--dev', 'false'],
    ['--entry-file', join(PACKAGE_DIRECTORY, 'bundle/index.ts')],
    ['--bundle-output', outputPath],
  ]
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OVERRIDE_METRO_CONFIG: join(PACKAGE_DIRECTORY, 'metro.config.js'),
  }
  try {
    execFileSync(process.execPath, commandArguments.flat(), { env, stdio: 'pipe' })
    return readFileSync(outputPath, 'utf8')
  } finally {
    rmSync(outputDirectory, { recursive: true })
  }
}

/** Returns the string that Metro makes of the only export of the module at `path`. */
function compileLayout(path, isDev) {
  const { code } = transformFileSync(path, {
    envName: isDev ? 'development' : 'production',
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev },
  })
  const exports = {}
  runInNewContext(code, { exports, require: () => ({}) })
  return Object.values(exports)[0]
}

/** Returns a function from props and an environment to the tree that Swift receives. */
export function loadWidgetLayout(runtime, path, { isDev = false } = {}) {
  const context = createContext()
  runInContext(runtime, context)
  context.__expoWidgetLayout = runInContext(`(${compileLayout(path, isDev)})`, context)
  return context.__expoWidgetRender
}

export function listNodes(node) {
  if (!node?.type) return []
  return [node, ...[node.props.children].flat(Infinity).flatMap(listNodes)]
}

export function listModifiers(tree, type) {
  const modifiers = listNodes(tree).flatMap(({ props }) => props.modifiers ?? [])
  return modifiers.filter(({ $type }) => !type || $type === type)
}

export function listTexts(tree) {
  return listNodes(tree).flatMap(({ props }) => props.text || props.title || [])
}

export function listLinks(tree) {
  return listNodes(tree).flatMap(({ props }) => props.destination ?? [])
}

export function listAccessibilityLabels(tree) {
  return listModifiers(tree, 'accessibilityLabel').map(({ label }) => label)
}
