import type { ReactElement } from 'react'
import type { FieldName, ReviewField } from '@/domain/scan/review/review_field'
import { useDisplayContext } from '@/hooks/use_display_context'
import { DatePrompt } from '../../components/overlays/date_prompt'

const PAST_DATE_FIELDS: readonly FieldName[] = ['givenOn', 'date']

export interface FieldEditorProps {
  label: string
  field: ReviewField
  onAnswer(value: string): void
}

export function FieldDatePrompt({
  label,
  field,
  onAnswer,
  onClose,
}: FieldEditorProps & { onClose(): void }): ReactElement {
  const { today } = useDisplayContext()
  const isPastDate = PAST_DATE_FIELDS.includes(field.name)
  const isSelectable = field.value !== '' && !(isPastDate && field.value > today)

  function selectDate(date: string): void {
    onClose()
    onAnswer(date)
  }

  return (
    <DatePrompt
      label={label}
      initialDate={isSelectable ? field.value : today}
      maximumDate={isPastDate ? today : undefined}
      onSelect={selectDate}
      onClear={field.isOptional ? () => selectDate('') : undefined}
      onClose={onClose}
    />
  )
}
