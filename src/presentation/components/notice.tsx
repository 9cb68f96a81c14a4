import type { LucideIcon } from 'lucide-react-native'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useTheme } from '@/hooks/use_theme'
import { RADII, SPACING } from '@/theme/geometry'
import { Button, type Action } from './button'
import { Column, Row } from './stack'
import { Text } from './text'

interface NoticeProps {
  message: string
  title?: string
  tone?: 'info' | 'success' | 'warning' | 'danger'
  icon?: LucideIcon
  actions?: readonly Action[]
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  actions = [],
}: NoticeProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone]
  const Icon = icon ?? (tone === 'warning' || tone === 'danger' ? TriangleAlert : Info)
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live={tone === 'danger' ? 'assertive' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Icon size={18} color={foreground} />
      <Column isFlexible gap="sm">
        <Column>
          {title ? (
            <Text variant="label" weight="semibold" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" tone={tone}>
            {message}
          </Text>
        </Column>
        {actions.length > 0 && (
          <Row canWrap gap="sm">
            {actions.map((action) => (
              <Button key={action.label} isCompact variant="outline" {...action} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  notice: { gap: 10, padding: SPACING.md, borderRadius: RADII.input },
})
