import PawPrint from 'lucide-react-native/icons/paw-print'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { AVATAR_BACKGROUNDS } from '@/theme/colors'
import { RADII, SPACING } from '@/theme/geometry'
import { IconCircle, type IconStyle } from './icon_circle'

/** The artwork of an `EmptyState` that is not about one pet. It is as large as `BadgedAvatar`. */
export function IconArtwork(iconStyle: IconStyle): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <View aria-hidden style={styles.ring}>
      <IconCircle {...iconStyle} size={94} />
      <View style={styles.dot} />
      <View style={styles.paw}>
        <PawPrint size={17} color={colors.barControl} />
      </View>
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  ring: {
    padding: SPACING.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: RADII.pill,
  },
  dot: {
    position: 'absolute',
    top: 12,
    left: 6,
    width: 14,
    height: 14,
    borderRadius: RADII.pill,
    backgroundColor: AVATAR_BACKGROUNDS.mint,
  },
  paw: {
    position: 'absolute',
    right: -2,
    bottom: 0,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: AVATAR_BACKGROUNDS.peach,
  },
}))
