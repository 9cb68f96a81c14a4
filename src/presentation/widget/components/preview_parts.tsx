import type { ComponentProps, ReactElement } from 'react'
import { useTheme } from '@/hooks/use_theme'
import { RADII } from '@/theme/geometry'
import type { IconStyle } from '../../components/icon_circle'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'

// A widget has a fixed size, so its preview ignores the system's text size.

export function PreviewText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text variant="label" numberOfLines={1} allowFontScaling={false} {...props} />
}

export function PreviewBadge({
  icon: Icon,
  tone,
  label,
}: IconStyle & { label: string }): ReactElement {
  const { foreground, background: backgroundColor } = useTheme().tones[tone]
  return (
    <Row
      gap="xs"
      style={{ height: 22, paddingHorizontal: 7, borderRadius: RADII.pill, backgroundColor }}
    >
      <Icon size={12} color={foreground} />
      <PreviewText variant="tabLabel" weight="medium" tone={tone}>
        {label}
      </PreviewText>
    </Row>
  )
}
