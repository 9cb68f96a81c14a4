import { HStack, Image, Link, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui'
import {
  accessibilityLabel,
  background,
  containerBackground,
  contentShape,
  dynamicTypeSize,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  padding,
  resizable,
  shapes,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers'
import type { WidgetEnvironment } from 'expo-widgets'
import type { ReactElement, ReactNode } from 'react'
import { PlatformColor } from 'react-native'
import type { ToneColors } from '@/theme/colors'
import type {
  AvatarProps,
  HomeScreenProps,
  RowProps,
  SymbolName,
  TargetProps,
} from './widget_props'

type TextStyle = 'headline' | 'callout' | 'footnote' | 'caption' | 'caption2'

/**
 * The small, medium and large widgets. Babel turns this function into a string for the widget
 * extension, so it can use only its parameters and the imports above, and no backslash.
 * The smallest sizes are 141 by 141, 292 by 141 and 292 by 311 points.
 */
export function renderHomeScreenWidget(
  props: HomeScreenProps | Record<string, never>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget'
  const fillFrame = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' })

  // The renderer applies a Text's modifiers twice, so padding and fills belong on a stack.
  function renderText(
    text: string,
    textStyle: TextStyle,
    color: string,
    isBold?: boolean,
  ): ReactElement {
    const textFont = font({ textStyle, weight: isBold ? 'semibold' : 'regular', design: 'rounded' })
    return <Text modifiers={[textFont, foregroundStyle(color), lineLimit(1)]}>{text}</Text>
  }

  // The props are empty in the system's placeholder and before the first write.
  if (!props.palettes) {
    return (
      <VStack modifiers={[containerBackground(PlatformColor('systemBackground'), 'widget')]}>
        <Image
          systemName="pawprint.fill"
          size={32}
          color="secondary"
          modifiers={[padding({ all: 6 })]}
        />
        {renderText('Open Tailkeep', 'callout', 'primary', true)}
        {renderText('To see what is due', 'caption', 'secondary')}
      </VStack>
    )
  }

  const isSmall = environment.widgetFamily === 'systemSmall'
  const isLarge = environment.widgetFamily === 'systemLarge'
  const isTinted =
    environment.widgetRenderingMode === 'accented' || environment.widgetRenderingMode === 'vibrant'
  const colorScheme = environment.colorScheme === 'dark' ? 'dark' : 'light'
  const palette = props.palettes[isTinted ? 'tinted' : colorScheme]
  const spacer = <Spacer minLength={0} />

  function renderColumn(spacing: number, children: ReactNode[]): ReactElement {
    return (
      <VStack alignment="leading" spacing={spacing} modifiers={[fillFrame]}>
        {children}
      </VStack>
    )
  }

  function renderLink(target: TargetProps, spacing: number, children: ReactNode[]): ReactElement {
    return (
      <Link destination={target.url} modifiers={[accessibilityLabel(target.accessibilityLabel)]}>
        <HStack spacing={spacing} modifiers={[contentShape(shapes.rectangle())]}>
          {children}
        </HStack>
      </Link>
    )
  }

  function renderCircle(size: number, color: string, image: ReactElement): ReactElement {
    const modifiers = [frame({ width: size, height: size }), background(color, shapes.circle())]
    return <ZStack modifiers={modifiers}>{image}</ZStack>
  }

  function renderAvatar(avatar: AvatarProps, size: number): ReactElement {
    const imageFrame = frame({ width: size * 0.66, height: size * 0.66 })
    const modifiers = [resizable(), widgetAccentedRenderingMode(avatar.tintMode), imageFrame]
    const image = <Image uiImage={avatar.imageUri} modifiers={modifiers} />
    return renderCircle(size, isTinted ? palette.card : avatar.color, image)
  }

  function renderPill(text: string, symbol: SymbolName, tone: ToneColors): ReactElement {
    const fill = background(tone.background, shapes.capsule())
    return (
      <HStack spacing={3} modifiers={[padding({ horizontal: 7, vertical: 3 }), fill, fixedSize()]}>
        <Image systemName={symbol} size={11} color={tone.foreground} />
        {renderText(text, 'caption2', tone.foreground, true)}
      </HStack>
    )
  }

  function renderDuePill(row: RowProps): ReactElement {
    return renderPill(row.dueLabel, row.urgencySymbol, palette.tones[row.urgency])
  }

  function renderSmallRow(row: RowProps): ReactElement {
    const color = row.urgency === 'overdue' ? palette.tones.overdue.foreground : palette.muted
    const title = renderText(row.title, 'footnote', palette.heading, true)
    const subtitle = (
      <HStack spacing={0}>
        {renderText(row.petName, 'caption2', color)}
        <HStack modifiers={[fixedSize()]}>{renderText(row.dueSuffix, 'caption2', color)}</HStack>
      </HStack>
    )
    return renderLink(row, 0, [renderColumn(1, [title, subtitle])])
  }

  function renderMediumRow(row: RowProps): ReactElement {
    const title = renderText(row.title, 'footnote', palette.heading, true)
    const names = renderColumn(0, [title, renderText(row.petName, 'caption2', palette.muted)])
    return renderLink(row, 8, [renderAvatar(row.avatar, 28), names, renderDuePill(row)])
  }

  function renderLargeRow(row: RowProps): ReactElement {
    const tone = palette.tones[row.kind]
    const kindImage = <Image systemName={row.kindSymbol} size={10} color={tone.foreground} />
    const avatar = (
      <ZStack alignment="bottomTrailing">
        {renderAvatar(row.avatar, 48)}
        {renderCircle(20, tone.background, kindImage)}
      </ZStack>
    )
    const dates = [renderDuePill(row), renderText(row.dateLabel, 'caption2', palette.muted)]
    const details = renderColumn(2, [
      renderText(row.title, 'callout', palette.heading, true),
      renderText(row.petName, 'footnote', palette.muted),
      <HStack key="dates" spacing={6}>
        {dates}
      </HStack>,
    ])
    const fill = background(palette.card, shapes.roundedRectangle({ cornerRadius: 14 }))
    const link = renderLink(row, 10, [avatar, details])
    return <ZStack modifiers={[padding({ horizontal: 10 }), fill]}>{link}</ZStack>
  }

  /** Fills the widget with a message, or with its only item. */
  function renderSingle(
    target: TargetProps & { avatar: AvatarProps },
    detail: string,
    pill?: ReactElement,
  ): ReactElement {
    const title = renderText(target.title, isSmall ? 'callout' : 'headline', palette.heading, true)
    const texts = [title, renderText(detail, 'footnote', palette.muted), pill]
    if (isSmall) {
      return renderLink(target, 0, [
        renderColumn(2, [renderAvatar(target.avatar, 48), spacer, texts]),
      ])
    }
    if (!isLarge) {
      return renderLink(target, 14, [renderAvatar(target.avatar, 64), renderColumn(2, texts)])
    }
    const column = (
      <VStack spacing={8}>{[spacer, renderAvatar(target.avatar, 96), texts, spacer]}</VStack>
    )
    return renderLink(target, 0, [spacer, column, spacer])
  }

  function renderBody(): ReactNode {
    const firstRow = props.rows[0]
    if (!firstRow) return props.message && renderSingle(props.message, props.message.detail)
    if ((isSmall || isLarge) && props.rows.length === 1) {
      return renderSingle(firstRow, firstRow.petName, renderDuePill(firstRow))
    }

    const renderWideRow = isLarge ? renderLargeRow : renderMediumRow
    const rows = props.rows.map(isSmall ? renderSmallRow : renderWideRow)
    const footnoteText = renderText(props.footnote, 'caption', palette.muted)
    const slotFrame = frame({ maxWidth: Infinity, maxHeight: Infinity })
    const footnote = <ZStack modifiers={[slotFrame]}>{footnoteText}</ZStack>
    // There are always three slots, so a short list's rows are as high as a full list's.
    return rows.concat(footnote, renderColumn(0, [spacer])).slice(0, 3)
  }

  const sosPill = renderPill(props.sos.title, 'phone.fill', palette.tones.overdue)
  const sosArea = <ZStack modifiers={[frame({ height: isLarge ? 44 : 32 })]}>{sosPill}</ZStack>
  const logo = <Image systemName="pawprint.fill" size={13} color={palette.primary} />
  const headingText = renderText(props.heading.title, 'footnote', palette.primary, true)
  const header = [
    renderLink(props.heading, 5, [logo, headingText]),
    spacer,
    renderLink(props.sos, 0, [sosArea]),
  ]
  return (
    <VStack
      spacing={0}
      modifiers={[
        padding({ horizontal: 13, top: isSmall ? 12 : 4, bottom: isSmall || isLarge ? 12 : 8 }),
        // Only iOS 16 reports no content margins, and it ignores `containerBackground`.
        background(environment.widgetContentMargins ? 'clear' : palette.page),
        containerBackground(palette.page, 'widget'),
        dynamicTypeSize({ max: isLarge ? 'xLarge' : 'large' }),
        widgetURL((props.message || props.heading).url),
      ]}
    >
      {!isSmall && <HStack>{header}</HStack>}
      {renderColumn(isLarge ? 8 : 0, [renderBody()])}
    </VStack>
  )
}
