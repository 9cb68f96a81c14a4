import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { createStylesHook } from '@/hooks/use_theme'
import { DISABLED_OPACITY } from '@/theme/colors'
import { RADII } from '@/theme/geometry'
import { ListRow } from './list_row'
import { Touchable } from './touchable'

interface SwitchRowProps {
  title: string
  subtitle?: string
  leading?: ReactNode
  value: boolean
  isDisabled?: boolean
  onChange(value: boolean): void
}

/** The whole row is the switch, which gives it a larger target than the system control has. */
export function SwitchRow({
  value,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabled]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.inputBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  disabled: { opacity: DISABLED_OPACITY },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.card },
}))
