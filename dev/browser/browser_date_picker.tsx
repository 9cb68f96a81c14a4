import type { ReactElement } from 'react'
import { isCalendarDate } from '@/domain/calendar/calendar_date'
import type { DatePickerProps } from '@/ports/device/date_picker'
import { FONT_FAMILIES } from '@/theme/typography'

export function BrowserDatePicker({
  label,
  value,
  maximumDate,
  accentColor,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      max={maximumDate}
      onChange={({ target }) => isCalendarDate(target.value) && onChange(target.value)}
      style={{
        margin: 16,
        padding: 12,
        border: `1px solid ${accentColor}`,
        borderRadius: 10,
        colorScheme: 'light dark',
        font: `20px ${FONT_FAMILIES.regular}`,
      }}
    />
  )
}
