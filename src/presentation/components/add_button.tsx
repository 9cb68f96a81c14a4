import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { RADII, SIZES, SPACING } from '@/theme/geometry'
import type { Action } from './button'
import { Touchable } from './touchable'

/** Floats over the bottom right corner of its parent. */
export function AddButton({ label, onPress }: Action): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Plus size={28} color={colors.onPrimary} />
    </Touchable>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: SIZES.addButton,
    height: SIZES.addButton,
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 3px 8px 2px ${colors.shadow}`,
  },
}))
