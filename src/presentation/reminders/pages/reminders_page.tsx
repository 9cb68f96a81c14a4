import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import History from 'lucide-react-native/icons/history'
import { useState, type ReactElement } from 'react'
import type { CalendarDate } from '@/domain/calendar/calendar_date'
import { formatWeekdayDate } from '@/domain/calendar/date_format'
import { groupBy } from '@/domain/common/collections'
import { getUrgency, SOON_DAYS, type Urgency } from '@/domain/reminders/due_label'
import type { Reminder } from '@/domain/reminders/reminder'
import { useAddPetDenial, useEditablePets } from '@/hooks/use_access'
import { useDisplayContext } from '@/hooks/use_display_context'
import { AddButton } from '../../components/add_button'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { IconArtwork } from '../../components/icon_artwork'
import { IconButton } from '../../components/icon_button'
import { CardList } from '../../components/screen/card_list'
import { Screen } from '../../components/screen/screen'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'
import { useRootNavigation } from '../../navigation/routes'
import { DeliveryNotice } from '../components/delivery_notice'
import { DueCalendar } from '../components/due_calendar'
import { ReminderCard } from '../components/reminder_card'
import { SnoozeSheet } from '../components/snooze_sheet'
import { useReminderChecklist } from '../use_reminder_checklist'

const GROUP_TITLES: Record<Urgency, string> = {
  overdue: 'Overdue',
  soon: `Next ${SOON_DAYS} days`,
  later: 'Later',
}

export function RemindersPage(): ReactElement {
  const navigation = useRootNavigation()
  const { today, locale } = useDisplayContext()
  const canAddReminder = useEditablePets().length > 0
  const canAddPet = useAddPetDenial() === undefined
  const checklist = useReminderChecklist()
  const [selectedDate, setSelectedDate] = useState<CalendarDate>()
  const [snoozeTarget, setSnoozeTarget] = useState<Reminder>()
  const reminders = checklist.reminders.filter(
    ({ dueOn }) => !selectedDate || dueOn === selectedDate,
  )
  const groups = groupBy(reminders, ({ dueOn }) =>
    selectedDate ? undefined : GROUP_TITLES[getUrgency(dueOn, today)],
  )
  const addAction = {
    label: 'Add reminder',
    onPress: () => navigation.navigate('ReminderForm', { dueOn: selectedDate }),
  }
  const addPetAction = canAddPet
    ? { label: 'Add a pet', onPress: () => navigation.navigate('PetForm', {}) }
    : undefined

  return (
    <Screen
      title="Reminders"
      leading={
        <IconButton
          icon={History}
          color="onBar"
          label="History"
          onPress={() => navigation.navigate('ReminderHistory')}
        />
      }
      isScrollable={false}
    >
      <CardList
        header={
          <>
            <DueCalendar selectedDate={selectedDate} onSelectDate={setSelectedDate} />
            <DeliveryNotice />
            {selectedDate && (
              <Row canWrap justify="space-between">
                <Text variant="rowTitle">Due {formatWeekdayDate(selectedDate, locale)}</Text>
                <Button
                  isCompact
                  variant="text"
                  label="Show all"
                  onPress={() => setSelectedDate(undefined)}
                />
              </Row>
            )}
          </>
        }
        sections={[...groups].map(([title, items]) => ({ title, items, layout: 'cards' }))}
        getKey={(reminder) => reminder.id}
        renderItem={(reminder) => (
          <ReminderCard
            reminder={reminder}
            isChecked={checklist.checkedIds.includes(reminder.id)}
            onCheck={() => checklist.checkReminder(reminder)}
            onSnooze={() => setSnoozeTarget(reminder)}
          />
        )}
        emptyState={
          <EmptyState
            artwork={<IconArtwork icon={CalendarCheck} tone="medication" />}
            title={selectedDate ? 'Nothing due that day' : 'No reminders'}
            message="Vaccines, refills and annual exams appear here by themselves."
            action={canAddReminder ? addAction : addPetAction}
          />
        }
      />
      {canAddReminder && reminders.length > 0 && <AddButton {...addAction} />}
      {snoozeTarget && (
        <SnoozeSheet reminder={snoozeTarget} onClose={() => setSnoozeTarget(undefined)} />
      )}
    </Screen>
  )
}
