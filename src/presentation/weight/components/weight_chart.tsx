import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { findNearestPoint, type WeightChartData } from '@/domain/weight/weight_chart'
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography'
import { Column, Row } from '../../components/stack'
import { Text } from '../../components/text'
import { PLOT_HEIGHT, PLOT_INSET, WeightPlot } from './weight_plot'

/** A drag must be this horizontal before it takes the touch from the scrolling list. */
const DRAG_THRESHOLD = 8

interface WeightChartProps {
  chart: WeightChartData
  /** Read by screen readers in place of the drawing. */
  summary: string
  highlightedEntryId: string
  onSelectEntry(entryId: string): void
}

export function WeightChart({
  chart,
  summary,
  highlightedEntryId,
  onSelectEntry,
}: WeightChartProps): ReactElement {
  const [width, setWidth] = useState(0)
  const highlightedPoint = chart.points.find(({ entry }) => entry.id === highlightedEntryId)

  function selectNearestEntry({ x }: { x: number }): void {
    const point = findNearestPoint(chart.points, (x - PLOT_INSET) / (width - 2 * PLOT_INSET))
    if (point) onSelectEntry(point.entry.id)
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectNearestEntry),
    Gesture.Tap().runOnJS(true).onEnd(selectNearestEntry),
  )

  return (
    <Row accessible role="img" aria-label={summary} gap="sm" align="flex-start">
      <Column justify="space-between" style={styles.valueAxis}>
        {chart.valueTicks.map(({ position, label }) => (
          <TickLabel key={position} label={label} />
        ))}
      </Column>
      <Column isFlexible onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.plot}>
            {width > 0 && (
              <WeightPlot chart={chart} width={width} highlightedPoint={highlightedPoint} />
            )}
          </View>
        </GestureDetector>
        <Row justify={chart.dateTicks.length > 1 ? 'space-between' : 'center'}>
          {chart.dateTicks.map(({ position, label }) => (
            <TickLabel key={position} label={label} />
          ))}
        </Row>
      </Column>
    </Row>
  )
}

function TickLabel({ label }: { label: string }): ReactElement {
  return (
    <Text
      variant="badge"
      weight="regular"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
    >
      {label}
    </Text>
  )
}

const styles = StyleSheet.create({
  valueAxis: { height: PLOT_HEIGHT, flexDirection: 'column-reverse', paddingVertical: 1 },
  plot: { height: PLOT_HEIGHT },
})
