import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { useTheme } from '@/hooks/use_theme'
import type { ColorName, Tone } from '@/theme/colors'
import {
  FONT_FAMILIES,
  MAX_DISPLAY_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '@/theme/typography'

const DEFAULT_COLORS: Record<TextVariant, ColorName> = {
  display: 'heading',
  title: 'heading',
  rowTitle: 'heading',
  body: 'text',
  label: 'heading',
  caption: 'muted',
  badge: 'muted',
  tabLabel: 'onBar',
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  /** Takes the tone's foreground instead of `color`. */
  tone?: Tone
  weight?: FontWeight
  align?: 'center' | 'right'
}

export function Text({
  variant = 'body',
  color,
  tone,
  weight,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, tones } = useTheme()
  const textColor = tone ? tones[tone].foreground : colors[color ?? DEFAULT_COLORS[variant]]
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: textColor, textAlign: align, flexShrink: 1, maxWidth: '100%' },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...props}
    />
  )
}
