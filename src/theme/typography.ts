export const FONT_FAMILIES = {
  regular: 'Prompt_400Regular',
  medium: 'Prompt_500Medium',
  semibold: 'Prompt_600SemiBold',
} as const

export type FontWeight = keyof typeof FONT_FAMILIES

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.semibold, fontSize: 26, lineHeight: 33 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 19, lineHeight: 25 },
  rowTitle: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 17 },
  tabLabel: { fontFamily: FONT_FAMILIES.regular, fontSize: 11, lineHeight: 18 },
} as const

export type TextVariant = keyof typeof TEXT_VARIANTS

export const MAX_FONT_SCALE = 2
/** Above this, one word of the `display` variant can be wider than the screen. */
export const MAX_DISPLAY_FONT_SCALE = 1.5
/** Bars and grids cannot grow or scroll, so their text scales less. */
export const MAX_FIXED_LAYOUT_FONT_SCALE = 1.25
