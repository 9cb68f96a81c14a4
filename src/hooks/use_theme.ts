import { useColorScheme, type StyleSheet } from 'react-native'
import { memoizeByReference } from '@/domain/common/memoize'
import { DARK_THEME, LIGHT_THEME, type Theme } from '@/theme/colors'

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME
}

/** Returns a hook that gives the styles for the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoizeByReference(createStyles)
  return function useStyles() {
    return getStyles(useTheme())
  }
}
