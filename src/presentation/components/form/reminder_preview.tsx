import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactElement } from 'react'
import type { CalendarDate } from '@/domain/calendar/calendar_date'
import { formatDate } from '@/domain/calendar/date_format'
import { getFirstNotificationDate, getNotifyAt } from '@/domain/reminders/notification_time'
import { usePorts } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useNotificationPermission, useReminders } from '@/hooks/use_reminders'
import { Notice } from '../notice'

interface ReminderPreviewProps {
  /** The id of the edited record, if it is stored. */
  recordId: string | undefined
  /** The due date that is stored, and the one that is in the form. */
  storedDueOn: CalendarDate | undefined
  dueOn: CalendarDate
  leadDays: number
}

/** Tells the user when the date in a form will notify them. */
export function ReminderPreview({
  recordId,
  storedDueOn,
  dueOn,
  leadDays,
}: ReminderPreviewProps): ReactElement | null {
  const { clock } = usePorts()
  const { locale } = useDisplayContext()
  const permission = useNotificationPermission()
  const pendingReminder = useReminders().find(
    ({ refId, state }) => refId === recordId && state !== 'fired',
  )
  if (!dueOn) return null

  const leadNotifyAt = getNotifyAt(dueOn, leadDays)
  const notifyOn =
    dueOn === storedDueOn
      ? pendingReminder?.effectiveNotifyAt.date
      : getFirstNotificationDate(leadNotifyAt, clock.now())
  if (!notifyOn) return null
  if (permission !== 'granted') {
    return (
      <Notice
        tone="warning"
        icon={BellOff}
        message="Notifications are off, so this will only show in Reminders."
      />
    )
  }
  const isWithinLeadTime = leadNotifyAt.date < notifyOn && notifyOn < dueOn
  const suffix = isWithinLeadTime ? ', and again on the day' : ''
  return (
    <Notice icon={Bell} message={`We'll remind you on ${formatDate(notifyOn, locale)}${suffix}`} />
  )
}
