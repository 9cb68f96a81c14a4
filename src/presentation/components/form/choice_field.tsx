import type { ReactElement } from 'react'
import { ChipGroup, type Option } from '../chip_group'
import { FieldFrame, type FieldProps } from './field_frame'
import { useFormField } from './use_form_field'

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[]
}

export function ChoiceField<Value>(props: ChoiceFieldProps<Value>): ReactElement {
  const { error } = useFormField(props.name)
  return (
    <FieldFrame label={props.label} hint={props.hint} error={error}>
      <FieldChips {...props} />
    </FieldFrame>
  )
}

/** Chips without a visible label, for suggesting values below another input of the same field. */
export function FieldChips<Value>({
  name,
  label,
  options,
}: ChoiceFieldProps<Value>): ReactElement | null {
  const { value, isReadOnly, setValue } = useFormField<Value>(name)
  if (options.length === 0) return null
  return (
    <ChipGroup
      label={label}
      options={options}
      value={value}
      isDisabled={isReadOnly}
      onChange={setValue}
    />
  )
}

export function SuggestionChips({
  name,
  suggestions,
}: {
  name: string
  suggestions: readonly string[]
}): ReactElement | null {
  if (useFormField(name).isReadOnly) return null
  return (
    <FieldChips
      name={name}
      label="Suggestions"
      options={suggestions.map((text) => ({ value: text, label: text }))}
    />
  )
}
