import { createStylesHook } from '@/hooks/use_theme'
import { RADII, SIZES, SPACING } from '@/theme/geometry'
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/theme/typography'

export const useInputStyles = createStylesHook(({ colors }) => ({
  box: {
    minHeight: SIZES.input,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADII.input,
    backgroundColor: colors.card,
  },
  text: {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 84,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
  focused: {
    borderColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.primary,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  readOnly: { borderColor: colors.divider },
}))
