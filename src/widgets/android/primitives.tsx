import type { IconNode } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
} from 'react-native-android-widget'
import { formatDeepLink } from '@/domain/links/deep_link'
import type { WidgetTarget } from '@/domain/widget/widget_content'
import type { WidgetAvatar } from '@/domain/widget/widget_snapshot'
import { AVATAR_BACKGROUNDS, type ToneColors } from '@/theme/colors'
import { SPECIES_ARTWORK } from '@/theme/species_artwork'
import { FONT_FAMILIES } from '@/theme/typography'
import type { WidgetPalette } from '@/theme/widget_colors'

// The library calls these components itself: none may use a hook or a fragment, or return null.

/** Prompt's own line height is 1.51, with room for Thai marks. */
const LINE_HEIGHT = 1.38

export interface RenderContext {
  scheme: string
  palette: WidgetPalette
  /** Multiplies text and artwork sizes, so that they grow with the widget. */
  scale: number
}

interface LinkProps {
  target: WidgetTarget
  context: RenderContext
  style: FlexWidgetStyle
  children: ReactNode
}

export function Link({ target, context, style, children }: LinkProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: formatDeepLink(context.scheme, target.link) }}
      accessibilityLabel={target.accessibilityLabel}
      style={{ flexDirection: 'row', alignItems: 'center', borderRadius: 12, ...style }}
    >
      {children}
    </FlexWidget>
  )
}

interface TextLineProps {
  text: string
  size: number
  color: string
  weight?: 'regular' | 'medium'
}

export function TextLine({ text, size, color, weight = 'regular' }: TextLineProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{
        height: size * LINE_HEIGHT,
        fontSize: size,
        fontFamily: FONT_FAMILIES[weight],
        color: color as HexColor,
      }}
    />
  )
}

export function Avatar({ avatar, size }: { avatar: WidgetAvatar; size: number }): ReactElement {
  return (
    <SvgWidget
      svg={SPECIES_ARTWORK[avatar.species]}
      style={{
        width: size,
        height: size,
        padding: size * 0.17,
        borderRadius: size / 2,
        backgroundColor: AVATAR_BACKGROUNDS[avatar.avatarColor] as HexColor,
      }}
    />
  )
}

interface PillProps {
  text: string
  icon: IconNode
  tone: ToneColors
  scale: number
}

export function Pill({ text, icon, tone, scale }: PillProps): ReactElement {
  return (
    <FlexWidget
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        height: 20 * scale,
        paddingHorizontal: 7 * scale,
        borderRadius: 10 * scale,
        backgroundColor: tone.background as HexColor,
      }}
    >
      <SvgWidget
        svg={createIconSvg(icon, tone.foreground)}
        style={{ width: 11 * scale, height: 11 * scale, marginRight: 4 }}
      />
      <TextLine text={text} size={11 * scale} color={tone.foreground} weight="medium" />
    </FlexWidget>
  )
}

function createIconSvg(icon: IconNode, color: string): string {
  const elements = icon.map(([tag, attributes]) => {
    const pairs = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`)
    return `<${tag} ${pairs.join(' ')}/>`
  })
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="${color}" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round">${elements.join('')}</svg>`
}
