import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react'
import type { CalendarDate } from '@/domain/calendar/calendar_date'
import { getExpiryOptions } from '@/domain/vaccines/expiry_options'
import { ChipGroup, type Option } from '../../components/chip_group'
import { useFormField } from '../../components/form/use_form_field'

/** An expiry that was set with a chip follows `givenOn`. One that was picked or stored does not. */
export function DurationChips(): ReactElement {
  const givenOn = useFormField<CalendarDate>('givenOn').value
  const expiry = useFormField<CalendarDate>('expiresOn')
  const pressedOptionRef = useRef<Option<CalendarDate>>(undefined)
  const options = getExpiryOptions(givenOn)

  function selectOption(option: Option<CalendarDate> | undefined): void {
    pressedOptionRef.current = option
    if (option) expiry.setValue(option.value)
  }

  const updateExpiry = useEffectEvent(() => {
    const pressedOption = pressedOptionRef.current
    if (pressedOption?.value !== expiry.value) return
    selectOption(options.find(({ label }) => label === pressedOption.label))
  })
  useEffect(() => updateExpiry(), [givenOn])

  return (
    <ChipGroup
      label="Valid for"
      options={options}
      value={expiry.value}
      isDisabled={expiry.isReadOnly}
      onChange={(expiresOn) => selectOption(options.find(({ value }) => value === expiresOn))}
    />
  )
}
