import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import type { Pet } from '@/domain/pets/pet'
import { getExpiryOptions } from '@/domain/vaccines/expiry_options'
import { getLatestDoses } from '@/domain/vaccines/latest_doses'
import type { Vaccine, VaccineFormValues } from '@/domain/vaccines/vaccine'
import { getLeadTimes } from '@/domain/vault/household'
import { useDisplayContext } from '@/hooks/use_display_context'
import { usePetRecords, useVault } from '@/hooks/use_vault'
import { FieldChips } from '../../components/form/choice_field'
import { DateField } from '../../components/form/date_field'
import { FieldPair } from '../../components/form/field_frame'
import { ReminderPreview } from '../../components/form/reminder_preview'
import { Notice } from '../../components/notice'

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
      <FieldChips name="expiresOn" label="Valid for" options={getExpiryOptions(values.givenOn)} />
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
