import { useState, type ReactElement } from 'react'
import { Platform } from 'react-native'
import type { CalendarDate } from '@/domain/calendar/calendar_date'
import { usePorts } from '@/hooks/app_context'
import { useTheme } from '@/hooks/use_theme'
import { Button } from '../button'
import { Column } from '../stack'
import { Sheet } from './sheet'

interface DatePromptProps {
  label: string
  initialDate: CalendarDate
  maximumDate?: CalendarDate
  onSelect(date: CalendarDate): void
  /** Offers to remove the date. */
  onClear?(): void
  onClose(): void
}

/** The system date picker: its own dialog on Android, and a calendar in a sheet on iOS. */
export function DatePrompt({
  label,
  initialDate,
  maximumDate,
  onSelect,
  onClear,
  onClose,
}: DatePromptProps): ReactElement {
  const { DatePicker } = usePorts()
  const { colors } = useTheme()
  const [date, setDate] = useState(initialDate)
  const pickerProps = {
    label: 'Choose a date',
    value: date,
    maximumDate,
    accentColor: colors.primary,
    onDismiss: onClose,
  }

  if (Platform.OS === 'android') {
    return <DatePicker {...pickerProps} onChange={onSelect} onClear={onClear} />
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <Column align="center">
        <DatePicker {...pickerProps} onChange={setDate} />
      </Column>
      <Button label="Set date" onPress={() => onSelect(date)} />
      {onClear && <Button variant="text" label="Clear date" onPress={onClear} />}
    </Sheet>
  )
}
