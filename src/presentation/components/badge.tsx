import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useTheme } from '@/hooks/use_theme'
import { RADII } from '@/theme/geometry'
import type { IconStyle } from './icon_circle'
import { Row } from './stack'
import { Text } from './text'

export function Badge({ icon: Icon, tone, label }: IconStyle & { label: string }): ReactElement {
  const { foreground, background } = useTheme().tones[tone]
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: background }]}>
      <Icon size={13} color={foreground} />
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADII.sheet },
})
