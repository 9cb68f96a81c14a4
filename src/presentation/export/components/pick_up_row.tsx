import Calendar from 'lucide-react-native/icons/calendar'
import { useState, type ReactElement } from 'react'
import type { CalendarDate } from '@/domain/calendar/calendar_date'
import { formatDate } from '@/domain/calendar/date_format'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useShowToast } from '../../components/feedback/toast'
import { IconCircle } from '../../components/icon_circle'
import { ListRow } from '../../components/list_row'
import { DatePrompt } from '../../components/overlays/date_prompt'

interface PickUpRowProps {
  pickUpOn: CalendarDate | undefined
  onChange(pickUpOn: CalendarDate | undefined): void
}

export function PickUpRow({ pickUpOn, onChange }: PickUpRowProps): ReactElement {
  const { today, locale } = useDisplayContext()
  const showToast = useShowToast()
  const [isPicking, setIsPicking] = useState(false)

  function selectDate(date?: CalendarDate): void {
    setIsPicking(false)
    if (date && date < today) showToast("The pick-up date can't be in the past.")
    else onChange(date)
  }

  return (
    <>
      <ListRow
        leading={<IconCircle icon={Calendar} tone="info" />}
        title="Pick-up date"
        subtitle={pickUpOn ? formatDate(pickUpOn, locale) : 'Check that vaccines last the stay'}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePrompt
          label="Pick-up date"
          initialDate={pickUpOn ?? today}
          onSelect={selectDate}
          onClear={pickUpOn ? () => selectDate() : undefined}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}
