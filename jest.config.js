const { availableParallelism } = require('node:os')
const iosPreset = require('jest-expo/ios/jest-preset')
const androidPreset = require('jest-expo/android/jest-preset')

/** Package name prefixes that are published as ES modules or as untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  '@iconify-icons',
  'lucide-react-native',
  'uuid',
]

const PLATFORM_INDEPENDENT_TESTS = [
  '<rootDir>/src/{domain,services,theme}/**/*.test.ts',
  '<rootDir>/test/{properties,contracts}/**/*.test.ts',
  '<rootDir>/{pass_signer,scripts}/**/*.test.ts',
]

const PLATFORM_TESTS = [
  '<rootDir>/src/{adapters,app,hooks,presentation,widgets}/**/*.test.{ts,tsx}',
  '<rootDir>/test/acceptance/**/*.test.{ts,tsx}',
]

const sharedConfig = {
  testEnvironment: '<rootDir>/test/support/jest_environment.js',
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/dev/(dist|public)', '<rootDir>/.cache'],
}

const sourceAlias = { '^@/(.*)$': '<rootDir>/src/$1' }

function createPlatformProject(platform, preset, otherPlatform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: PLATFORM_TESTS,
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    moduleNameMapper: sourceAlias,
    setupFilesAfterEnv: ['<rootDir>/test/support/native_view_mocks.ts'],
  }
}

module.exports = {
  testTimeout: 120_000,
  // Jest's default leaves one core idle, which on two cores means no parallelism.
  maxWorkers: Math.min(availableParallelism(), 4),
  // Each screen test file loads the whole app, and a worker does not release it.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: PLATFORM_INDEPENDENT_TESTS,
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      moduleNameMapper: sourceAlias,
    },
    createPlatformProject('ios', iosPreset, 'android'),
    createPlatformProject('android', androidPreset, 'ios'),
  ],
}
