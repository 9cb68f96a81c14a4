import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import type { Pet } from '@/domain/pets/pet'
import { getLatestDoses } from '@/domain/vaccines/latest_doses'
import type { Vaccine, VaccineFormValues } from '@/domain/vaccines/vaccine'
import { getLeadTimes } from '@/domain/vault/household'
import { useDisplayContext } from '@/hooks/use_display_context'
import { usePetRecords, useVault } from '@/hooks/use_vault'
import { DateField } from '../../components/form/date_field'
import { FieldPair } from '../../components/form/field_frame'
import { ReminderPreview } from '../../components/form/reminder_preview'
import { Notice } from '../../components/notice'
import { DurationChips } from './duration_chips'

export function ValidityFields({
  pet,
  vaccine,
}: {
  pet: Pet
  vaccine: Vaccine | undefined
}): ReactElement {
  const { today } = useDisplayContext()
  const { values } = useFormikContext<VaccineFormValues>()
  const leadDays = useVault(getLeadTimes).vaccine
  const otherDoses = usePetRecords(pet.id, 'vaccine').filter(
    ({ id, expiresOn }) => id !== vaccine?.id && expiresOn,
  )
  const dose = { ...values, id: vaccine?.id ?? '' }
  const isLatestDose = getLatestDoses([...otherDoses, dose], pet.species).some(
    (latest) => latest.vaccine === dose,
  )
  const hasValidExpiry = values.expiresOn > values.givenOn && !pet.deceasedOn

  return (
    <>
      <FieldPair>
        <DateField name="givenOn" label="Given" maximumDate={today} />
        <DateField name="expiresOn" label="Expires" isClearable />
      </FieldPair>
      <DurationChips />
      {!values.expiresOn && isLatestDose && !pet.deceasedOn && (
        <Notice message="For a reminder, set Expires to the day the next dose is due." />
      )}
      {hasValidExpiry && isLatestDose && (
        <ReminderPreview
          recordId={vaccine?.id}
          storedDueOn={vaccine?.expiresOn}
          dueOn={values.expiresOn}
          leadDays={leadDays}
        />
      )}
      {hasValidExpiry && !isLatestDose && (
        <Notice message="A later dose is on record, so this one is kept as history." />
      )}
    </>
  )
}
