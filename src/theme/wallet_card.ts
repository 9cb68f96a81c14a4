import { AVATAR_BACKGROUNDS, LIGHT_THEME } from './colors'

/** A pass has one appearance, in light and dark mode alike. */
export const WALLET_CARD_COLORS = {
  background: LIGHT_THEME.colors.heading,
  foreground: LIGHT_THEME.colors.onBar,
  label: AVATAR_BACKGROUNDS.sky,
}
