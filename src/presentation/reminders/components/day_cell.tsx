import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { CalendarDate } from '@/domain/calendar/calendar_date'
import { formatWeekdayDate } from '@/domain/calendar/date_format'
import { formatCount } from '@/domain/common/text'
import type { Reminder } from '@/domain/reminders/reminder'
import { useDisplayContext } from '@/hooks/use_display_context'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { RADII } from '@/theme/geometry'
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography'
import { REMINDER_ICONS } from '../../components/record_icons'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'
import { Touchable } from '../../components/touchable'

interface DayCellProps {
  date: CalendarDate
  reminders: readonly Reminder[]
  isHighlighted: boolean
  isOutsideMonth: boolean
  onPress(): void
}

export function DayCell({
  date,
  reminders,
  isHighlighted,
  isOutsideMonth,
  onPress,
}: DayCellProps): ReactElement {
  const styles = useStyles()
  const { tones } = useTheme()
  const { today, locale } = useDisplayContext()
  const kinds = [...new Set(reminders.map(({ kind }) => kind))]
  const textColor = isOutsideMonth ? 'muted' : 'heading'
  return (
    <Touchable
      aria-label={`${formatWeekdayDate(date, locale)}, ${formatCount(reminders.length, 'reminder')}`}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[styles.day, date === today && styles.today, isHighlighted && styles.highlighted]}
      >
        <Text
          color={isHighlighted ? 'onPrimary' : textColor}
          weight={isOutsideMonth ? 'regular' : 'medium'}
          maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      <Row style={styles.dots}>
        {kinds.map((kind) => (
          <View
            key={kind}
            style={[styles.dot, { backgroundColor: tones[REMINDER_ICONS[kind].tone].foreground }]}
          />
        ))}
      </Row>
    </Touchable>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: { flex: 1, alignItems: 'center' },
  day: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
  today: { backgroundColor: colors.tint },
  highlighted: { backgroundColor: colors.primary },
  dots: { height: 10, gap: 3 },
  dot: { width: 6, height: 6, borderRadius: RADII.pill },
}))
