import Ban from 'lucide-react-native/icons/ban'
import Check from 'lucide-react-native/icons/check'
import History from 'lucide-react-native/icons/history'
import type { ReactElement } from 'react'
import { formatCompactDate } from '@/domain/calendar/date_format'
import type { ClosedReminder } from '@/domain/reminders/reminder'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useReminderHistory } from '@/hooks/use_reminders'
import { usePet } from '@/hooks/use_vault'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { IconArtwork } from '../../components/icon_artwork'
import { IconCircle } from '../../components/icon_circle'
import { ListRow } from '../../components/list_row'
import { CardList } from '../../components/screen/card_list'
import { Screen } from '../../components/screen/screen'
import { useReminderActions } from '../use_reminder_actions'

export function ReminderHistoryPage(): ReactElement {
  return (
    <Screen title="History" isScrollable={false}>
      <CardList
        sections={[{ layout: 'rows', items: useReminderHistory() }]}
        getKey={(reminder) => reminder.id}
        renderItem={(reminder) => <HistoryRow reminder={reminder} />}
        emptyState={
          <EmptyState
            artwork={<IconArtwork icon={History} tone="info" />}
            title="No history yet"
            message="Reminders that are done or cancelled are listed here."
          />
        }
      />
    </Screen>
  )
}

function HistoryRow({ reminder }: { reminder: ClosedReminder }): ReactElement {
  const { today, locale } = useDisplayContext()
  const { undoDone } = useReminderActions()
  const pet = usePet(reminder.petId)
  const isDone = reminder.state === 'done'
  const dueText = `${pet?.name} · Due ${formatCompactDate(reminder.dueOn, today, locale)}`
  const closedText = `${isDone ? 'Done' : 'Cancelled'} ${formatCompactDate(reminder.closedOn, today, locale)}`
  return (
    <ListRow
      leading={<IconCircle icon={isDone ? Check : Ban} tone={isDone ? 'success' : 'neutral'} />}
      title={reminder.title}
      subtitle={`${dueText}\n${closedText}`}
      trailing={
        isDone && (
          <Button
            isCompact
            variant="text"
            label="Reopen"
            accessibilityLabel={`Reopen ${reminder.title}`}
            onPress={() => undoDone(reminder.id)}
          />
        )
      }
    />
  )
}
