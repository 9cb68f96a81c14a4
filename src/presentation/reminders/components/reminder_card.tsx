import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import Repeat from 'lucide-react-native/icons/repeat'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { formatCompactDate } from '@/domain/calendar/date_format'
import { joinDetails } from '@/domain/common/text'
import { formatDueLabel } from '@/domain/reminders/due_label'
import { describeRepeat } from '@/domain/reminders/recurrence'
import type { Reminder } from '@/domain/reminders/reminder'
import { useDisplayContext } from '@/hooks/use_display_context'
import { usePet } from '@/hooks/use_vault'
import { SPACING } from '@/theme/geometry'
import { BadgedAvatar } from '../../components/badged_avatar'
import { Card } from '../../components/card'
import { IconButton } from '../../components/icon_button'
import { REMINDER_ICONS } from '../../components/record_icons'
import { Column } from '../../components/stack'
import { Text } from '../../components/text'
import { Touchable } from '../../components/touchable'
import { getReminderDestination } from '../../navigation/destinations'
import { useRootNavigation } from '../../navigation/routes'
import { DoneCheckbox } from './done_checkbox'

const MIN_WIDTH_WITH_AVATAR = 330

interface ReminderCardProps {
  reminder: Reminder
  isChecked: boolean
  onCheck(): void
  onSnooze(): void
}

export function ReminderCard({
  reminder,
  isChecked,
  onCheck,
  onSnooze,
}: ReminderCardProps): ReactElement {
  const navigation = useRootNavigation()
  const { today, locale } = useDisplayContext()
  const { width, fontScale } = useWindowDimensions()
  const hasRoomForAvatar = width / fontScale >= MIN_WIDTH_WITH_AVATAR
  const pet = usePet(reminder.petId)
  const { title, petName, dueOn, repeat, kind } = reminder
  const tone = dueOn < today ? 'danger' : undefined
  const badge = repeat ? { ...REMINDER_ICONS[kind], icon: Repeat } : REMINDER_ICONS[kind]
  return (
    <Card tone={tone} style={styles.card}>
      <DoneCheckbox
        label={`Mark ${title} for ${petName} done`}
        isChecked={isChecked}
        onPress={onCheck}
      />
      <Touchable
        onPress={() => navigation.navigate(...getReminderDestination(reminder))}
        style={styles.content}
      >
        {pet && hasRoomForAvatar && <BadgedAvatar pet={pet} badge={badge} size={42} />}
        <Column isFlexible>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" tone={tone}>
            {joinDetails([
              petName,
              formatDueLabel(dueOn, today, locale),
              repeat && describeRepeat(repeat),
            ])}
          </Text>
          {reminder.state === 'snoozed' && (
            <Text variant="badge">
              Snoozed to {formatCompactDate(reminder.effectiveNotifyAt.date, today, locale)}
            </Text>
          )}
        </Column>
      </Touchable>
      <IconButton icon={AlarmClock} label={`Snooze ${title} for ${petName}`} onPress={onSnooze} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 10 },
})
