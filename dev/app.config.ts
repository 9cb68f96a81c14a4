import type { ExpoConfig } from 'expo/config'
import 'tsx/cjs'
import { createAppConfig } from '../app.config'

// The native project is built from the repository root; this config only serves the dev entry.
const { name, slug, version, scheme, userInterfaceStyle, extra } = createAppConfig('development')

const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/icon.png' },
}

export default config
