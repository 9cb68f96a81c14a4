import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { DISABLED_OPACITY, type ColorName } from '@/theme/colors'
import { RADII, SIZES, SPACING } from '@/theme/geometry'
import { MAX_FIXED_LAYOUT_FONT_SCALE, MAX_FONT_SCALE } from '@/theme/typography'
import { Text } from './text'
import { Touchable } from './touchable'

const LABEL_COLORS = {
  primary: 'onPrimary',
  danger: 'onBar',
  tinted: 'heading',
  outline: 'heading',
  dashed: 'primary',
  text: 'primary',
  dangerText: 'danger',
  bar: 'onBar',
} satisfies Record<string, ColorName>

/** A labelled command, as offered by a notice, a toast or an empty state. */
export interface Action {
  label: string
  onPress(): void
}

interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_COLORS
  icon?: LucideIcon
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string
  isCompact?: boolean
  isBusy?: boolean
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  accessibilityLabel = label,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles()
  const labelColor = LABEL_COLORS[variant]
  const color = useTheme().colors[labelColor]
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.base,
        isCompact && styles.compact,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon size={isCompact ? 16 : 20} color={color} />
      )}
      <Text
        variant={isCompact ? 'label' : 'rowTitle'}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={variant === 'bar' ? MAX_FIXED_LAYOUT_FONT_SCALE : MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: SIZES.touchTarget, gap: 6 },
  disabled: { opacity: DISABLED_OPACITY },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.emergency },
  tinted: { backgroundColor: colors.tint },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  dashed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: RADII.card,
  },
  text: { paddingHorizontal: SPACING.sm },
  dangerText: { paddingHorizontal: SPACING.sm },
  bar: { backgroundColor: colors.barControl },
}))
