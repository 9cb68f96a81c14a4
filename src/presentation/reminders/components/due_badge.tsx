import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactElement } from 'react'
import type { CalendarDate } from '@/domain/calendar/calendar_date'
import { formatDueLabel, getUrgency } from '@/domain/reminders/due_label'
import { useDisplayContext } from '@/hooks/use_display_context'
import { Badge } from '../../components/badge'
import { Text } from '../../components/text'

export function DueBadge({ dueOn }: { dueOn: CalendarDate }): ReactElement {
  const { today, locale } = useDisplayContext()
  const label = formatDueLabel(dueOn, today, locale)
  const urgency = getUrgency(dueOn, today)
  if (urgency === 'overdue') return <Badge icon={CircleAlert} tone="danger" label={label} />
  if (urgency === 'soon') return <Badge icon={Clock} tone="warning" label={label} />
  return <Text variant="caption">{label}</Text>
}
