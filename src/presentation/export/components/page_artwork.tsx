import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createStylesHook } from '@/hooks/use_theme'

export const PAGE_ARTWORK_WIDTH = 48
const LINE_WIDTHS = [30, 22, 32, 18, 27]

export function PageArtwork(): ReactElement {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.page}>
      <View style={styles.heading} />
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.line, { width }]} />
      ))}
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  page: {
    width: PAGE_ARTWORK_WIDTH,
    height: 62,
    gap: 4,
    padding: 6,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: 6,
  },
  heading: { height: 7, borderRadius: 2, backgroundColor: colors.accent },
  line: { height: 3, borderRadius: 2, opacity: 0.45, backgroundColor: colors.inputBorder },
}))
