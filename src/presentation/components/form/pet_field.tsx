import type { ReactElement } from 'react'
import type { Pet } from '@/domain/pets/pet'
import { PetSelector } from '../pet_selector'
import { FieldFrame, type FieldProps } from './field_frame'
import { useFormField } from './use_form_field'

export function PetField({
  name,
  label,
  hint,
  pets,
}: FieldProps & { pets: readonly Pet[] }): ReactElement {
  const { value, error, isReadOnly, setValue } = useFormField<string>(name)
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <PetSelector pets={pets} selectedPetId={value} isDisabled={isReadOnly} onSelect={setValue} />
    </FieldFrame>
  )
}
