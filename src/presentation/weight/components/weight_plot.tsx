import { Canvas, Circle, Group, LinearGradient, Path } from '@shopify/react-native-skia'
import type { ReactElement } from 'react'
import type { ChartPoint, WeightChartData } from '@/domain/weight/weight_chart'
import { useTheme } from '@/hooks/use_theme'

export const PLOT_HEIGHT = 150
/** Room for a marker on the edge of the plot. */
export const PLOT_INSET = 10
const MAX_MARKER_COUNT = 30

interface WeightPlotProps {
  chart: WeightChartData
  width: number
  highlightedPoint: ChartPoint | undefined
}

function toPlotY(position: number): number {
  return PLOT_HEIGHT - PLOT_INSET - position * (PLOT_HEIGHT - 2 * PLOT_INSET)
}

export function WeightPlot({ chart, width, highlightedPoint }: WeightPlotProps): ReactElement {
  const { colors } = useTheme()

  function toPixels({ x, y }: ChartPoint): { x: number; y: number } {
    return { x: PLOT_INSET + x * (width - 2 * PLOT_INSET), y: toPlotY(y) }
  }

  const centers = chart.points.map(toPixels)
  const gridPath = chart.valueTicks
    .map(({ position }) => `M0 ${toPlotY(position)}H${width}`)
    .join('')
  const linePath = `M${centers.map(({ x, y }) => `${x} ${y}`).join('L')}`
  const areaPath = `${linePath}V${toPlotY(0)}H${centers[0]?.x}Z`
  const markerCenters = centers.length <= MAX_MARKER_COUNT ? centers : []

  return (
    <Canvas style={{ width, height: PLOT_HEIGHT }}>
      <Path path={gridPath} style="stroke" strokeWidth={1} color={colors.divider} />
      <Path path={areaPath}>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: 0, y: PLOT_HEIGHT }}
          colors={[colors.chartFillTop, colors.chartFillBottom]}
        />
      </Path>
      <Path
        path={linePath}
        style="stroke"
        strokeWidth={markerCenters.length > 0 ? 2.5 : 1.5}
        strokeJoin="round"
        strokeCap="round"
        color={colors.primary}
      />
      {markerCenters.map((center, index) => (
        <Group key={index}>
          <Circle c={center} r={5} color={colors.primary} />
          <Circle c={center} r={3} color={colors.card} />
        </Group>
      ))}
      {highlightedPoint && (
        <Group>
          <Circle c={toPixels(highlightedPoint)} r={9} color={colors.card} />
          <Circle c={toPixels(highlightedPoint)} r={7} color={colors.primary} />
        </Group>
      )}
    </Canvas>
  )
}
