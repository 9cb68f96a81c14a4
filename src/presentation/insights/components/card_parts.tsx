import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useTheme } from '@/hooks/use_theme'
import { SIZES, SPACING } from '@/theme/geometry'
import { Button, type Action } from '../../components/button'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'

interface CardHeaderProps {
  badge?: ReactNode
  controls?: ReactNode
}

export function CardHeader({ badge, controls }: CardHeaderProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Row style={styles.header}>
      <Row isFlexible canWrap style={styles.title}>
        <Sparkles size={18} color={colors.primary} />
        <Text role="heading" variant="rowTitle">
          Patterns
        </Text>
        {badge}
      </Row>
      {controls}
    </Row>
  )
}

export function CardFooter({ note, action }: { note: string; action: Action }): ReactElement {
  return (
    <Row canWrap justify="space-between">
      <Text variant="caption">{note}</Text>
      <Button isCompact variant="text" {...action} style={styles.action} />
    </Row>
  )
}

// The negative margins align a control's glyph, not its touch target, with the card's padding.
const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget, marginRight: -SPACING.md },
  title: { columnGap: SPACING.sm },
  action: { marginHorizontal: -SPACING.sm },
})
