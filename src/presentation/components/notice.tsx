import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { useTheme } from '@/hooks/use_theme'
import { RADII, SPACING } from '@/theme/geometry'
import type { Action } from './button'
import { Spinner } from './spinner'
import { Column, Row } from './stack'
import { Text } from './text'
import { Touchable } from './touchable'

export interface NoticeProps {
  message: string
  title?: string
  tone?: 'info' | 'neutral' | 'success' | 'warning' | 'danger'
  icon?: LucideIcon
  /** Shows a spinner instead of the icon. */
  isBusy?: boolean
  /** Shown below the text. A single one goes beside the text if it fits. */
  actions?: readonly Action[]
  style?: StyleProp<ViewStyle>
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  isBusy = false,
  actions = [],
  style,
}: NoticeProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone]
  const Icon = icon ?? (tone === 'warning' || tone === 'danger' ? TriangleAlert : Info)
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live={tone === 'danger' ? 'assertive' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: background }, style]}
    >
      {isBusy ? <Spinner /> : <Icon size={18} color={foreground} />}
      <Row isFlexible canWrap justify="space-between" gap="sm">
        <Column style={styles.text}>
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
          <Row canWrap style={[styles.actions, actions.length > 1 && { width: '100%' }]}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={() => onPress()} style={styles.action}>
                <Text variant="label" weight="semibold" tone={tone}>
                  {label}
                </Text>
                <ChevronRight size={16} color={foreground} />
              </Touchable>
            ))}
          </Row>
        )}
      </Row>
    </Row>
  )
}

const styles = StyleSheet.create({
  notice: { gap: 10, padding: SPACING.md, borderRadius: RADII.input },
  text: { maxWidth: '100%' },
  // The touch targets extend into the notice's padding.
  actions: { maxWidth: '100%', marginVertical: -SPACING.md, columnGap: SPACING.md },
  action: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
})
