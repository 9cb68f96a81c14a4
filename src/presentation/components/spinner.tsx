import type { ReactElement } from 'react'
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native'
import { useTheme } from '@/hooks/use_theme'

interface SpinnerProps {
  /** For screen readers. Omit it when adjacent text says what is loading. */
  label?: string
  style?: StyleProp<ViewStyle>
}

export function Spinner({ label, style }: SpinnerProps): ReactElement {
  const { colors } = useTheme()
  return (
    <ActivityIndicator
      aria-label={label}
      aria-hidden={!label}
      color={colors.primary}
      style={style}
    />
  )
}
