import { __iconNode as CALENDAR_ICON } from 'lucide-react-native/icons/calendar'
import { __iconNode as ALERT_ICON } from 'lucide-react-native/icons/circle-exclamation-point'
import { __iconNode as CLOCK_ICON } from 'lucide-react-native/icons/clock'
import { __iconNode as PHONE_ICON } from 'lucide-react-native/icons/phone-call'
import type { ReactElement } from 'react'
import { FlexWidget, SvgWidget, type FlexWidgetStyle } from 'react-native-android-widget'
import {
  WIDGET_HEADING,
  WIDGET_SOS,
  type WidgetMessage,
  type WidgetRow,
} from '@/domain/widget/widget_content'
import { createLogoSvg } from '@/theme/logo'
import { Avatar, Link, Pill, TextLine, type RenderContext } from './primitives'

const GUTTER = 12

const URGENCY_ICONS = { overdue: ALERT_ICON, soon: CLOCK_ICON, later: CALENDAR_ICON }

/** A `LinearLayout` shares its height by weight among children whose own height is 0. */
const SLOT_STYLE: FlexWidgetStyle = {
  flex: 1,
  height: 0,
  width: 'match_parent',
  paddingHorizontal: GUTTER,
}

interface SectionProps {
  context: RenderContext
}

export function SosButton({ context }: SectionProps): ReactElement {
  const { palette, scale } = context
  return (
    <Link
      target={WIDGET_SOS}
      context={context}
      style={{ height: 'match_parent', paddingHorizontal: GUTTER }}
    >
      <Pill text={WIDGET_SOS.title} icon={PHONE_ICON} tone={palette.tones.overdue} scale={scale} />
    </Link>
  )
}

export function Header({ context }: SectionProps): ReactElement {
  const { palette, scale } = context
  return (
    <FlexWidget style={{ flexDirection: 'row', width: 'match_parent', height: 32 * scale }}>
      <Link
        target={WIDGET_HEADING}
        context={context}
        style={{ flex: 1, width: 0, height: 'match_parent', paddingLeft: GUTTER }}
      >
        <SvgWidget
          svg={createLogoSvg(palette.primary)}
          style={{ width: 16 * scale, height: 16 * scale, marginRight: 5 }}
        />
        <TextLine
          text={WIDGET_HEADING.title}
          size={13 * scale}
          color={palette.primary}
          weight="medium"
        />
      </Link>
      <SosButton context={context} />
    </FlexWidget>
  )
}

export function WideRow({ row, context }: SectionProps & { row: WidgetRow }): ReactElement {
  const { palette, scale } = context
  return (
    <Link target={row} context={context} style={SLOT_STYLE}>
      <Avatar avatar={row.avatar} size={28 * scale} />
      <FlexWidget style={{ flex: 1, width: 0, marginHorizontal: 8 }}>
        <TextLine text={row.title} size={13 * scale} color={palette.heading} weight="medium" />
        <TextLine text={row.petName} size={11 * scale} color={palette.muted} />
      </FlexWidget>
      <Pill
        text={row.dueLabel}
        icon={URGENCY_ICONS[row.urgency]}
        tone={palette.tones[row.urgency]}
        scale={scale}
      />
    </Link>
  )
}

export function CompactRow({ row, context }: SectionProps & { row: WidgetRow }): ReactElement {
  const { palette, scale } = context
  const color = row.urgency === 'overdue' ? palette.tones.overdue.foreground : palette.muted
  return (
    <Link target={row} context={context} style={SLOT_STYLE}>
      <FlexWidget style={{ width: 'match_parent' }}>
        <TextLine text={row.title} size={13 * scale} color={palette.heading} weight="medium" />
        <FlexWidget style={{ flexDirection: 'row' }}>
          {/* A `LinearLayout` shrinks only its weighted children, so the date is never truncated. */}
          <FlexWidget style={{ flex: 1 }}>
            <TextLine text={row.petName} size={11 * scale} color={color} />
          </FlexWidget>
          <TextLine text={` · ${row.shortDueLabel}`} size={11 * scale} color={color} />
        </FlexWidget>
      </FlexWidget>
    </Link>
  )
}

interface FootnoteProps extends SectionProps {
  text: string
  slotCount: number
}

/** Fills the slots that a short list leaves empty. */
export function Footnote({ text, slotCount, context }: FootnoteProps): ReactElement {
  return (
    <Link
      target={{ ...WIDGET_HEADING, accessibilityLabel: text || WIDGET_HEADING.accessibilityLabel }}
      context={context}
      style={{ ...SLOT_STYLE, flex: slotCount, justifyContent: 'center' }}
    >
      <TextLine text={text} size={11 * context.scale} color={context.palette.muted} />
    </Link>
  )
}

interface MessageProps extends SectionProps {
  message: WidgetMessage
  /** Puts the avatar above the text instead of beside it. */
  isStacked: boolean
}

export function Message({ message, isStacked, context }: MessageProps): ReactElement {
  const { palette, scale } = context
  const style: FlexWidgetStyle = isStacked
    ? {
        flexDirection: 'column',
        alignItems: 'flex-start',
        justifyContent: 'space-between',
        paddingVertical: 7,
      }
    : { justifyContent: 'center', flexGap: GUTTER }
  return (
    <Link target={message} context={context} style={{ ...SLOT_STYLE, ...style }}>
      <Avatar avatar={message.avatar} size={(isStacked ? 46 : 60) * scale} />
      <FlexWidget>
        <TextLine text={message.title} size={15 * scale} color={palette.heading} weight="medium" />
        <TextLine text={message.detail} size={11 * scale} color={palette.muted} />
      </FlexWidget>
    </Link>
  )
}
