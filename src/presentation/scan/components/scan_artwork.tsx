import type { ReactElement } from 'react'
import { useWindowDimensions, View, type DimensionValue } from 'react-native'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { RADII, SPACING } from '@/theme/geometry'
import { IconCircle } from '../../components/icon_circle'
import { PetAvatar } from '../../components/pet_avatar'
import { RECORD_ICONS } from '../../components/record_icons'
import { Row } from '../../components/stack'
import { FrameCorners } from './frame_corners'

const LINE_WIDTHS: DimensionValue[] = ['100%', '80%', '92%', '55%']
/** On a small phone the artwork shrinks, so that the buttons below it stay in view. */
const HEIGHT_FRACTION = 0.23

/** A certificate in a viewfinder, surrounded by the records that come out of it. */
export function ScanArtwork(): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const height = useWindowDimensions().height * HEIGHT_FRACTION
  const iconSize = height / 4
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <View style={styles.viewfinder}>
        <FrameCorners color={colors.accent} />
        <View style={styles.sheet}>
          <Row gap="sm">
            <PetAvatar pet={{ species: 'cat', avatarColor: 'mint' }} size={iconSize} />
            <View style={styles.heading} />
          </Row>
          {LINE_WIDTHS.map((width, index) => (
            <View key={index} style={[styles.line, { width }]} />
          ))}
        </View>
      </View>
      <View style={styles.vaccine}>
        <IconCircle {...RECORD_ICONS.vaccine} size={iconSize} />
      </View>
      <View style={styles.medication}>
        <IconCircle {...RECORD_ICONS.medication} size={iconSize} />
      </View>
      <View style={styles.visit}>
        <IconCircle {...RECORD_ICONS.visit} size={iconSize} />
      </View>
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { aspectRatio: 1.4, alignItems: 'center' },
  viewfinder: { flex: 1, width: '62%', padding: SPACING.md },
  sheet: {
    flex: 1,
    justifyContent: 'space-between',
    padding: '10%',
    borderRadius: RADII.input,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  heading: { flex: 1, height: 10, borderRadius: RADII.pill, backgroundColor: colors.accent },
  line: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.divider },
  vaccine: { position: 'absolute', left: 0, top: '18%' },
  medication: { position: 'absolute', right: 0, top: '36%' },
  visit: { position: 'absolute', left: '2%', top: '56%' },
}))
