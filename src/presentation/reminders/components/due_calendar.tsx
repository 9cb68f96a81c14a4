import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { addDays, addMonths, type CalendarDate } from '@/domain/calendar/calendar_date'
import {
  DAYS_PER_WEEK,
  getMonthStart,
  getMonthWeeks,
  getWeekFrom,
} from '@/domain/calendar/calendar_grid'
import { formatMonthYear, formatWeekday } from '@/domain/calendar/date_format'
import { groupBy } from '@/domain/common/collections'
import { usePorts } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useReminders } from '@/hooks/use_reminders'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { SIZES, SPACING } from '@/theme/geometry'
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography'
import { IconButton } from '../../components/icon_button'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'
import { Touchable } from '../../components/touchable'
import { DayCell } from './day_cell'

/** Reanimated skips the animation under Reduce Motion. */
const EXPANSION_TIMING = { duration: 200 }

interface DueCalendarProps {
  selectedDate: CalendarDate | undefined
  onSelectDate(date: CalendarDate | undefined): void
}

/** A strip of seven days that expands to a month. Pressing the selected day clears the selection. */
export function DueCalendar({ selectedDate, onSelectDate }: DueCalendarProps): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const { firstWeekday } = usePorts().locale
  const { today, locale } = useDisplayContext()
  const remindersByDate = groupBy(useReminders(), ({ dueOn }) => dueOn)
  const [period, setPeriod] = useState<'week' | 'month'>('week')
  const [anchorDate = today, setAnchorDate] = useState<CalendarDate>()
  const isMonth = period === 'month'
  const weeks = isMonth ? getMonthWeeks(anchorDate, firstWeekday) : [getWeekFrom(anchorDate)]
  const monthName = formatMonthYear(anchorDate, locale)
  const ToggleIcon = isMonth ? ChevronUp : ChevronDown
  const gridHeight = weeks.length * SIZES.touchTarget
  const gridStyle = useAnimatedStyle(() => ({ height: withTiming(gridHeight, EXPANSION_TIMING) }))

  function moveAnchor(step: 1 | -1): void {
    setAnchorDate(isMonth ? addMonths(anchorDate, step) : addDays(anchorDate, step * DAYS_PER_WEEK))
  }

  function togglePeriod(): void {
    if (isMonth) setAnchorDate(selectedDate)
    setPeriod(isMonth ? 'week' : 'month')
  }

  return (
    <View style={styles.calendar}>
      <Row>
        <Touchable
          aria-label={`${monthName}, month view`}
          aria-expanded={isMonth}
          onPress={togglePeriod}
          style={styles.toggle}
        >
          <Text variant="rowTitle" maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}>
            {monthName}
          </Text>
          <ToggleIcon size={18} color={colors.heading} />
        </Touchable>
        <IconButton
          icon={ChevronLeft}
          label={`Previous ${period}`}
          onPress={() => moveAnchor(-1)}
        />
        <IconButton icon={ChevronRight} label={`Next ${period}`} onPress={() => moveAnchor(1)} />
      </Row>
      <Row aria-hidden>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="badge"
            weight="regular"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
            style={styles.weekday}
          >
            {formatWeekday(date, locale)}
          </Text>
        ))}
      </Row>
      <Animated.View style={[styles.grid, gridStyle]}>
        {weeks.map((week) => (
          <Row key={week[0]}>
            {week.map((date) => (
              <DayCell
                key={date}
                date={date}
                reminders={remindersByDate.get(date) ?? []}
                isHighlighted={date === (selectedDate ?? today)}
                isOutsideMonth={isMonth && getMonthStart(date) !== getMonthStart(anchorDate)}
                onPress={() => onSelectDate(date === selectedDate ? undefined : date)}
              />
            ))}
          </Row>
        ))}
      </Animated.View>
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  // The negative margins cancel the list's padding, so the calendar spans the screen.
  calendar: {
    marginTop: -SPACING.lg,
    marginHorizontal: -SPACING.lg,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
    backgroundColor: colors.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
  },
  weekday: { flex: 1, paddingBottom: 2 },
  grid: { overflow: 'hidden' },
}))
