import CircleCheck from 'lucide-react-native/icons/circle-check'
import Minus from 'lucide-react-native/icons/minus'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useTheme } from '@/hooks/use_theme'
import { SIZES, SPACING } from '@/theme/geometry'
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography'
import { RowCard } from '../../components/card'
import { Column, Row } from '../../components/stack'
import { Text } from '../../components/text'

interface TierRowProps {
  feature: string
  free: string | boolean
  plus: string | boolean
}

const ROWS: TierRowProps[] = [
  { feature: '', free: 'Free', plus: 'Plus' },
  { feature: 'Pets', free: '1', plus: 'Unlimited' },
  { feature: 'Records and reminders', free: true, plus: true },
  { feature: 'Scan certificates', free: false, plus: true },
  { feature: 'Document storage', free: false, plus: true },
  { feature: 'Wallet cards', free: false, plus: true },
  { feature: 'Family sharing', free: false, plus: true },
]

export function TierTable(): ReactElement {
  return (
    <RowCard>
      {ROWS.map(({ feature, free, plus }) => (
        <Row key={feature} accessible style={styles.row}>
          <Text style={styles.feature}>{feature}</Text>
          <TierCell tierName="Free" value={free} width={52} />
          <TierCell tierName="Plus" value={plus} width={80} />
        </Row>
      ))}
    </RowCard>
  )
}

function TierCell({
  tierName,
  value,
  width,
}: {
  tierName: string
  value: string | boolean
  width: number
}): ReactElement {
  const { colors, tones } = useTheme()
  if (typeof value === 'string') {
    return (
      <Text
        variant="label"
        align="center"
        maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
        style={{ width }}
      >
        {value}
      </Text>
    )
  }
  return (
    <Column
      role="img"
      aria-label={`${value ? 'Included' : 'Not included'} in ${tierName}`}
      align="center"
      style={{ width }}
    >
      {value ? (
        <CircleCheck size={19} color={tones.success.foreground} />
      ) : (
        <Minus size={16} color={colors.muted} />
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget - 2, paddingVertical: SPACING.xs },
  feature: { flex: 1 },
})
