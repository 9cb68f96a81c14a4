import type { ExpoConfig } from 'expo/config'
import 'tsx/cjs'
import { version } from './package.json'
import type { BuildConfig } from './src/adapters/build_config'
import { DARK_THEME, LIGHT_THEME } from './src/theme/colors'

/** Each variant installs beside the others and keeps its own data. */
const VARIANTS = {
  development: { name: 'Tailkeep Dev', applicationId: 'app.tailkeep.dev', scheme: 'tailkeep-dev' },
  preview: {
    name: 'Tailkeep Preview',
    applicationId: 'app.tailkeep.preview',
    scheme: 'tailkeep-preview',
  },
  production: { name: 'Tailkeep', applicationId: 'app.tailkeep', scheme: 'tailkeep' },
}

/** Version 1.2.3 is build 1002003. */
const BUILD_NUMBER = version.split('.').reduce((number, part) => number * 1000 + Number(part), 0)

const CAMERA_USAGE = 'Tailkeep uses the camera to photograph your pet and their vet documents.'
const PHOTOS_USAGE =
  'Tailkeep opens the photos that you choose of your pet and their vet documents.'
const SAVE_PHOTO_USAGE = 'Tailkeep saves a document to your photos when you choose Save Image.'
const LOCAL_NETWORK_USAGE =
  'Tailkeep connects to your own cloud or AI service when it is on your home network.'

/** Returns the environment variable `name`, or the first of `choices` when it is not set. */
function readChoice<Choice extends string>(name: string, choices: [Choice, ...Choice[]]): Choice {
  const value = process.env[name] || choices[0]
  const choice = choices.find((candidate) => candidate === value)
  if (!choice) throw new Error(`${name} is "${value}"; expected one of ${choices.join(', ')}`)
  return choice
}

function readHttpsUrl(name: string): string | undefined {
  const url = process.env[name]
  if (url && !url.startsWith('https://')) {
    throw new Error(`${name} is "${url}"; expected an https:// URL`)
  }
  return url || undefined
}

export function createAppConfig(variantName: keyof typeof VARIANTS): ExpoConfig {
  const includedTier = readChoice('INCLUDED_TIER', ['free', 'paid'])
  // The paid-up-front edition is a separate store listing, so it needs identifiers of its own.
  const editionSuffix = includedTier === 'paid' ? '.paid' : ''
  const { name } = VARIANTS[variantName]
  const applicationId = VARIANTS[variantName].applicationId + editionSuffix
  const scheme = VARIANTS[variantName].scheme + editionSuffix
  return {
    name,
    slug: 'tailkeep',
    version,
    // The second scheme receives the OAuth redirect, which RFC 8252 requires in reverse domain form.
    scheme: [scheme, applicationId],
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: LIGHT_THEME.colors.primary,
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSLocalNetworkUsageDescription: LOCAL_NETWORK_USAGE,
        NSPhotoLibraryAddUsageDescription: SAVE_PHOTO_USAGE,
      },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries({
          UserDefaults: ['CA92.1', '1C8F.1'],
          FileTimestamp: ['C617.1', '3B52.1'],
          DiskSpace: ['E174.1'],
          SystemBootTime: ['35F9.1'],
        }).map(([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
      },
    },
    android: {
      package: applicationId,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive_icon.png',
        monochromeImage: './assets/adaptive_icon.png',
        backgroundColor: LIGHT_THEME.colors.bar,
      },
    },
    plugins: [
      // Mods run in reverse order, so this one must be first to see what the others add.
      './plugins/with_local_notifications_only',
      './plugins/with_minimal_permissions',
      './plugins/with_vault_storage',
      './plugins/with_single_use_launch_url',
      './plugins/with_android_accent_color',
      // The dev server's link must open the development build, not a variant installed beside it.
      ['expo-dev-client', { addGeneratedScheme: variantName === 'development' }],
      [
        'expo-notifications',
        { icon: './assets/notification_icon.png', color: LIGHT_THEME.colors.primary },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash_icon.png',
          imageWidth: 140,
          backgroundColor: LIGHT_THEME.colors.bar,
          dark: { image: './assets/splash_icon.png', backgroundColor: DARK_THEME.colors.bar },
        },
      ],
      ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_USAGE,
          photosPermission: PHOTOS_USAGE,
          microphonePermission: false,
        },
      ],
      // The text is English, and a mirrored layout would reverse the chart's date labels.
      ['expo-localization', { supportsRTL: false }],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_USAGE,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      './plugins/with_private_text_recognition',
      './plugins/with_widgets',
    ],
    extra: {
      scheme,
      includedTier,
      passSignerUrl: readHttpsUrl('PASS_SIGNER_URL'),
      oauthIssuer: readHttpsUrl('OAUTH_ISSUER'),
      oauthClientId: process.env.OAUTH_CLIENT_ID,
      oauthServerUrl: readHttpsUrl('OAUTH_SERVER_URL'),
    } satisfies BuildConfig,
  }
}

export default createAppConfig(readChoice('APP_ENV', ['production', 'preview', 'development']))
