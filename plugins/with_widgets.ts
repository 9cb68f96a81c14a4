import { withPlugins, type ConfigPlugin } from 'expo/config-plugins'
import type { WithAndroidWidgetsParams } from 'react-native-android-widget'
import { FONT_FAMILIES } from '../src/theme/typography'
import { HOME_SCREEN_WIDGET_NAME, LOCK_SCREEN_WIDGET_NAME } from '../src/widgets/widget_names'

const HOME_SCREEN_TITLE = 'Coming up'
const HOME_SCREEN_DESCRIPTION = 'The next three things due for your pets.'

/** The shortest period that Android accepts. */
const UPDATE_PERIOD_MS = 1_800_000

const IOS_WIDGETS = [
  {
    name: HOME_SCREEN_WIDGET_NAME,
    displayName: HOME_SCREEN_TITLE,
    description: HOME_SCREEN_DESCRIPTION,
    ios: {
      supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge'],
      // The system's margins leave no room for a header and three rows on a small phone.
      contentMarginsDisabled: true,
    },
  },
  {
    name: LOCK_SCREEN_WIDGET_NAME,
    displayName: 'Next due',
    description: 'What is due next, or how many things are due within a week.',
    ios: { supportedFamilies: ['accessoryRectangular', 'accessoryCircular', 'accessoryInline'] },
  },
]

const ANDROID_OPTIONS: WithAndroidWidgetsParams = {
  fonts: [
    `./node_modules/@expo-google-fonts/prompt/400Regular/${FONT_FAMILIES.regular}.ttf`,
    `./node_modules/@expo-google-fonts/prompt/500Medium/${FONT_FAMILIES.medium}.ttf`,
  ],
  widgets: [
    {
      name: HOME_SCREEN_WIDGET_NAME,
      label: HOME_SCREEN_TITLE,
      description: HOME_SCREEN_DESCRIPTION,
      minWidth: '125dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      previewImage: './assets/widget/android_preview.png',
      updatePeriodMillis: UPDATE_PERIOD_MS,
    },
  ],
}

/** Adds the iOS widget extension, with an App Group per build variant, and the Android widget. */
const withWidgets: ConfigPlugin = (config) => {
  const applicationId = config.ios?.bundleIdentifier
  const iosOptions = {
    bundleIdentifier: `${applicationId}.widgets`,
    groupIdentifier: `group.${applicationId}`,
    widgets: IOS_WIDGETS,
  }
  return withPlugins(config, [
    ['expo-widgets', iosOptions],
    ['react-native-android-widget', ANDROID_OPTIONS],
  ])
}

export default withWidgets
