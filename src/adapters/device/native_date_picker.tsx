import DateTimePicker from '@react-native-community/datetimepicker'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { toCalendarDate, toTimestamp, type CalendarDate } from '@/domain/calendar/calendar_date'
import type { DatePickerProps } from '@/ports/device/date_picker'

/** Noon stays on the same day across every daylight saving change. */
function toLocalNoon(date: CalendarDate): Date {
  return new Date(toTimestamp({ date, hour: 12 }))
}

export function NativeDatePicker({
  label,
  value,
  maximumDate,
  accentColor,
  onChange,
  onClear,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={toLocalNoon(value)}
      maximumDate={maximumDate ? toLocalNoon(maximumDate) : undefined}
      accentColor={accentColor}
      onValueChange={(_, date) => onChange(toCalendarDate(date.getTime()))}
      neutralButton={onClear && { label: 'Clear' }}
      onNeutralButtonPress={onClear}
      onDismiss={onDismiss}
    />
  )
}
