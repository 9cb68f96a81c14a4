import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Sunrise from 'lucide-react-native/icons/sunrise'
import type { ReactElement } from 'react'
import { addDays } from '@/domain/calendar/calendar_date'
import { formatCompactDate, formatHour, formatWeekdayDate } from '@/domain/calendar/date_format'
import { NOTIFICATION_HOUR } from '@/domain/reminders/notification_time'
import type { Reminder } from '@/domain/reminders/reminder'
import { getSnoozeDate, type SnoozeDays } from '@/domain/reminders/reminder_actions'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useTheme } from '@/hooks/use_theme'
import { OptionSheet } from '../../components/overlays/option_sheet'
import { useReminderActions } from '../use_reminder_actions'

const SNOOZE_CHOICES = [
  { dayCount: 1, label: '1 day', Icon: Sunrise },
  { dayCount: 7, label: '1 week', Icon: CalendarDays },
] as const

export function SnoozeSheet({
  reminder,
  onClose,
}: {
  reminder: Reminder
  onClose(): void
}): ReactElement {
  const { colors } = useTheme()
  const { today, locale } = useDisplayContext()
  const { snoozeReminder } = useReminderActions()

  function describeSnooze(dayCount: SnoozeDays): string {
    const date = getSnoozeDate(reminder, today, dayCount)
    if (date > addDays(today, dayCount)) {
      return `Already set for ${formatCompactDate(date, today, locale)}`
    }
    const dayText = dayCount === 1 ? 'Tomorrow' : formatWeekdayDate(date, locale)
    return `${dayText} at ${formatHour(NOTIFICATION_HOUR, locale)}`
  }

  return (
    <OptionSheet
      title={`Snooze ${reminder.title}`}
      subtitle={`The due date stays ${formatCompactDate(reminder.dueOn, today, locale)}.`}
      options={SNOOZE_CHOICES.map(({ dayCount, label, Icon }) => ({
        label,
        description: describeSnooze(dayCount),
        leading: <Icon size={24} color={colors.primary} />,
        onPress: () => snoozeReminder(reminder, dayCount),
      }))}
      onClose={onClose}
    />
  )
}
