import { AccessoryWidgetBackground, Image, Label, Text, VStack, ZStack } from '@expo/ui/swift-ui'
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  dynamicTypeSize,
  font,
  frame,
  lineLimit,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers'
import type { WidgetEnvironment } from 'expo-widgets'
import type { ComponentProps, ReactElement } from 'react'
import type { LockScreenProps, TargetProps } from './widget_props'

/**
 * The rectangular, circular and inline widgets, which the system colours. The function has the
 * same restrictions as `renderHomeScreenWidget`. The smallest height is 68 points.
 */
export function renderLockScreenWidget(
  props: LockScreenProps | Record<string, never>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget'
  const clearBackground = containerBackground('clear', 'widget')

  // The props are empty in the system's placeholder and before the first write.
  if (!props.inline) {
    return environment.widgetFamily === 'accessoryCircular' ? (
      <Image
        systemName="pawprint.fill"
        modifiers={[clearBackground, accessibilityLabel('Open Tailkeep')]}
      />
    ) : (
      <Label title="Open Tailkeep" systemImage="pawprint.fill" modifiers={[clearBackground]} />
    )
  }

  function getRootModifiers(target: TargetProps): ComponentProps<typeof ZStack>['modifiers'] {
    return [
      clearBackground,
      lineLimit(1),
      dynamicTypeSize({ max: 'xLarge' }),
      accessibilityElement('ignore'),
      accessibilityLabel(target.accessibilityLabel),
      widgetURL(target.url),
    ]
  }

  if (environment.widgetFamily === 'accessoryInline') {
    const inline = props.inline
    return (
      <Label
        title={inline.title}
        systemImage="pawprint.fill"
        modifiers={getRootModifiers(inline)}
      />
    )
  }

  const titleFont = font({ textStyle: 'headline', design: 'rounded' })
  if (environment.widgetFamily === 'accessoryCircular') {
    const count = props.circular.title
    return (
      <ZStack modifiers={getRootModifiers(props.circular)}>
        <AccessoryWidgetBackground />
        <VStack spacing={0}>
          <Image systemName="pawprint.fill" size={count ? 16 : 24} />
          {count !== '' && <Text modifiers={[titleFont]}>{count}</Text>}
        </VStack>
      </ZStack>
    )
  }

  const detailFont = font({ textStyle: 'footnote', weight: 'medium', design: 'rounded' })
  const fillFrame = frame({ maxWidth: Infinity, alignment: 'leading' })
  return (
    <ZStack modifiers={getRootModifiers(props.rectangular)}>
      <VStack alignment="leading" spacing={0} modifiers={[fillFrame]}>
        <Text modifiers={[titleFont]}>{props.rectangular.title}</Text>
        {props.rectangular.details.map((detail) => (
          <Text key={detail} modifiers={[detailFont]}>
            {detail}
          </Text>
        ))}
      </VStack>
    </ZStack>
  )
}
