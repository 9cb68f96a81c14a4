import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADII } from '@/theme/geometry'

/** Clockwise from top left. */
const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
]

/** Draws a viewfinder's bracket in each corner of its parent. */
export function FrameCorners({ color }: { color: string }): ReactElement {
  return (
    <>
      {CORNER_POSITIONS.map((position, index) => (
        <View
          key={index}
          style={[
            styles.corner,
            position,
            { borderColor: color, transform: [{ rotate: `${index * 90}deg` }] },
          ]}
        />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    width: 32,
    height: 32,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADII.card,
  },
})
