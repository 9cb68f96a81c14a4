import Check from 'lucide-react-native/icons/check'
import Circle from 'lucide-react-native/icons/circle'
import type { ReactElement } from 'react'
import Animated, { ZoomIn } from 'react-native-reanimated'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { RADII } from '@/theme/geometry'
import type { Action } from '../../components/button'
import { Touchable } from '../../components/touchable'

/** Reanimated skips it under Reduce Motion. */
const CHECK_ANIMATION = ZoomIn.duration(160)

export function DoneCheckbox({
  label,
  isChecked,
  onPress,
}: Action & { isChecked: boolean }): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      disabled={isChecked}
      onPress={() => onPress()}
      style={styles.checkbox}
    >
      {isChecked ? (
        <Animated.View entering={CHECK_ANIMATION} style={styles.checkMark}>
          <Check size={18} strokeWidth={3} color={colors.onPrimary} />
        </Animated.View>
      ) : (
        <Circle size={30} strokeWidth={1.6} color={colors.inputBorder} />
      )}
    </Touchable>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  checkbox: { alignItems: 'center' },
  checkMark: { padding: 5, borderRadius: RADII.pill, backgroundColor: colors.primary },
}))
