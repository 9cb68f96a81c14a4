import type { ExpoConfig } from 'expo/config'
import 'tsx/cjs'
import { createAppConfig } from '../app.config'

// The native project is built from the repository root; this config only serves the dev entry.
const { name, slug, version, scheme, userInterfaceStyle, ios, android, extra } =
  createAppConfig('development')

const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
  // Expo CLI opens the installed development build by these identifiers.
  ios: { bundleIdentifier: ios?.bundleIdentifier },
  android: { package: android?.package },
  web: { favicon: '../assets/icon.png' },
}

export default config
