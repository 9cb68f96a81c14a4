import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, type ReactElement } from 'react'
import { Platform } from 'react-native'
import { toCalendarDate, toTimestamp, type CalendarDate } from '@/domain/calendar/calendar_date'
import type { DatePickerProps } from '@/ports/device/date_picker'

interface PickerOptions {
  value: Date
  maximumDate?: Date
  onValueChange(event: unknown, date: Date): void
}

export const NativeDatePicker = Platform.OS === 'android' ? DateDialog : InlineCalendar

function InlineCalendar(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...toPickerOptions(props)}
      accessibilityLabel={props.label}
      display="inline"
      accentColor={props.accentColor}
    />
  )
}

/** Opens once. The library's component resets the dialog's selection when a callback changes. */
function DateDialog(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerOptions(props),
      neutralButton: props.onClear && { label: 'Clear' },
      onNeutralButtonPress: props.onClear,
      onDismiss: props.onDismiss,
    }),
  )

  useEffect(() => {
    openDialog()
    return () => void DateTimePickerAndroid.dismiss('date')
  }, [])

  return null
}

function toPickerOptions({ value, maximumDate, onChange }: DatePickerProps): PickerOptions {
  return {
    value: toLocalNoon(value),
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
    onValueChange: (_, date) => onChange(toCalendarDate(date.getTime())),
  }
}

/** Noon stays on the same day across every daylight saving change. */
function toLocalNoon(date: CalendarDate): Date {
  return new Date(toTimestamp({ date, hour: 12 }))
}
