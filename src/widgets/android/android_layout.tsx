import type { ReactElement } from 'react'
import { FlexWidget, type HexColor, type WidgetInfo } from 'react-native-android-widget'
import type { WidgetContent } from '@/domain/widget/widget_content'
import { WIDGET_ITEM_COUNT } from '@/domain/widget/widget_snapshot'
import { WIDGET_PALETTES } from '@/theme/widget_colors'
import type { RenderContext } from './primitives'
import { CompactRow, Footnote, Header, Message, SosButton, WideRow } from './sections'

type WidgetSize = Pick<WidgetInfo, 'width' | 'height'>

/** The size in dp that each layout needs at scale 1. */
const LAYOUT_SIZES = {
  /** A header with SOS, and rows with an avatar and a badge. */
  wide: { width: 270, height: 145 },
  /** Text rows with SOS beside them. */
  short: { width: 230, height: 110 },
  /** Text rows alone. */
  compact: { width: 140, height: 110 },
} satisfies Record<string, WidgetSize>

type Layout = keyof typeof LAYOUT_SIZES

const MIN_SCALE = 0.9
const MAX_SCALE = 1.2

function selectLayout({ width, height }: WidgetSize): Layout {
  const { wide, short } = LAYOUT_SIZES
  if (width >= wide.width && height >= wide.height) return 'wide'
  return width >= short.width ? 'short' : 'compact'
}

function getScale({ width, height }: WidgetSize, layout: Layout): number {
  const scale = Math.min(width / LAYOUT_SIZES[layout].width, height / LAYOUT_SIZES[layout].height)
  return Math.min(Math.max(scale, MIN_SCALE), MAX_SCALE)
}

/** Returns both colour schemes, so that the launcher can switch between them without the app. */
export function renderAndroidWidget(
  content: WidgetContent,
  size: WidgetSize,
  scheme: string,
): Record<'light' | 'dark', ReactElement> {
  const layout = selectLayout(size)
  const scale = getScale(size, layout)
  return {
    light: renderSurface(content, layout, { scheme, scale, palette: WIDGET_PALETTES.light }),
    dark: renderSurface(content, layout, { scheme, scale, palette: WIDGET_PALETTES.dark }),
  }
}

function renderSurface(
  content: WidgetContent,
  layout: Layout,
  context: RenderContext,
): ReactElement {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingVertical: 5,
        borderRadius: 22,
        backgroundColor: context.palette.page as HexColor,
      }}
    >
      {layout === 'wide' && <Header context={context} />}
      <FlexWidget style={{ flexDirection: 'row', flex: 1, height: 0, width: 'match_parent' }}>
        <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent' }}>
          {renderBody(content, layout, context)}
        </FlexWidget>
        {layout === 'short' && <SosButton context={context} />}
      </FlexWidget>
    </FlexWidget>
  )
}

function renderBody(
  content: WidgetContent,
  layout: Layout,
  context: RenderContext,
): ReactElement | ReactElement[] {
  if (content.type === 'message') {
    return <Message message={content} isStacked={layout !== 'wide'} context={context} />
  }

  const Row = layout === 'wide' ? WideRow : CompactRow
  const rows = content.rows.map((row, index) => <Row key={index} row={row} context={context} />)
  const slotCount = WIDGET_ITEM_COUNT - rows.length
  if (slotCount === 0) return rows
  return [
    ...rows,
    <Footnote key="footnote" text={content.footnote} slotCount={slotCount} context={context} />,
  ]
}
