import type { CalendarDate } from '@/domain/calendar/calendar_date'

/** On Android the picker is a dialog that opens when it mounts; elsewhere it is an inline view. */
export interface DatePickerProps {
  label: string
  value: CalendarDate
  maximumDate?: CalendarDate
  accentColor: string
  onChange(date: CalendarDate): void
  /** Adds a Clear button to the dialog. */
  onClear?(): void
  onDismiss(): void
}
