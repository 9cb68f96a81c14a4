import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import type { ColorName } from '@/theme/colors'
import { RADII } from '@/theme/geometry'

const HEIGHT = 6

/** A decorative bar. The text beside it must give the same information. */
export function Meter({
  fraction,
  color = 'primary',
}: {
  fraction: number
  color?: ColorName
}): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const percent = Math.min(1, Math.max(0, fraction)) * 100
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: RADII.pill, backgroundColor: colors.tint },
  fill: { minWidth: HEIGHT, height: HEIGHT, borderRadius: RADII.pill },
}))
