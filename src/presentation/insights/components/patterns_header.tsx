import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useTheme } from '@/hooks/use_theme'
import { SIZES, SPACING } from '@/theme/geometry'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'

interface PatternsHeaderProps {
  badge?: ReactNode
  controls?: ReactNode
}

export function PatternsHeader({ badge, controls }: PatternsHeaderProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Row canWrap justify="space-between" style={styles.header}>
      <Row canWrap style={styles.title}>
        <Sparkles size={18} color={colors.primary} />
        <Text role="heading" variant="rowTitle">
          Patterns
        </Text>
        {badge}
      </Row>
      <Row>{controls}</Row>
    </Row>
  )
}

const styles = StyleSheet.create({
  // Aligns the last control's glyph, not its touch target, with the card's padding.
  header: { marginRight: -SPACING.sm },
  title: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    alignContent: 'center',
    columnGap: SPACING.sm,
  },
})
