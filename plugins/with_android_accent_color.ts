import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins'
import { DARK_THEME, LIGHT_THEME } from '../src/theme/colors'

const COLOR_NAME = 'colorAccent'

type ResourceMod = Mod<AndroidConfig.Resources.ResourceXML>

function createColorMod(value: string): ResourceMod {
  return (modConfig) => {
    AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value })
    return modConfig
  }
}

const addThemeItem: ResourceMod = (modConfig) => {
  AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  })
  return modConfig
}

/** Replaces AppCompat's teal in the date picker, the text cursor and the selection handles. */
const withAndroidAccentColor: ConfigPlugin = (config) =>
  withPlugins(config, [
    [withAndroidColors, createColorMod(LIGHT_THEME.colors.primary)],
    [withAndroidColorsNight, createColorMod(DARK_THEME.colors.primary)],
    [withAndroidStyles, addThemeItem],
  ])

export default withAndroidAccentColor
