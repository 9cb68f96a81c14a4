import Calendar from 'lucide-react-native/icons/calendar'
import { useState, type ReactElement } from 'react'
import type { CalendarDate } from '@/domain/calendar/calendar_date'
import { formatDate } from '@/domain/calendar/date_format'
import { useDisplayContext } from '@/hooks/use_display_context'
import { DatePrompt } from '../overlays/date_prompt'
import type { FieldProps } from './field_frame'
import { PickerInput } from './picker_input'
import { useFormField } from './use_form_field'

interface DateFieldProps extends FieldProps {
  maximumDate?: CalendarDate
  isClearable?: boolean
}

/** The value is a `CalendarDate`, or an empty string for no date. */
export function DateField({
  maximumDate,
  isClearable = false,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { today, locale } = useDisplayContext()
  const { value, setValue, markTouched } = useFormField<CalendarDate>(fieldProps.name)
  const [isPicking, setIsPicking] = useState(false)

  function selectDate(date: CalendarDate): void {
    setIsPicking(false)
    setValue(date)
    markTouched()
  }

  return (
    <>
      <PickerInput
        {...fieldProps}
        valueText={value && formatDate(value, locale)}
        placeholder="Choose"
        icon={Calendar}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePrompt
          label={fieldProps.label}
          initialDate={value || today}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onClear={isClearable && value ? () => selectDate('') : undefined}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}
