import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import { addDays } from '@/domain/calendar/calendar_date'
import {
  findRefillDueDate,
  type Medication,
  type MedicationFormValues,
} from '@/domain/medications/medication'
import { getLeadTimes } from '@/domain/vault/household'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useVault } from '@/hooks/use_vault'
import { FieldChips } from '../../components/form/choice_field'
import { DateField } from '../../components/form/date_field'
import { ReminderPreview } from '../../components/form/reminder_preview'

const SUPPLY_DAY_COUNTS = [30, 60, 90]

export function RefillFields({ medication }: { medication: Medication | undefined }): ReactElement {
  const { today } = useDisplayContext()
  const { values } = useFormikContext<MedicationFormValues>()
  const leadDays = useVault(getLeadTimes).refill
  return (
    <>
      <DateField name="refillOn" label="Next refill (optional)" isClearable />
      <FieldChips
        name="refillOn"
        label="Refill in"
        options={SUPPLY_DAY_COUNTS.map((dayCount) => ({
          label: `In ${dayCount} days`,
          value: addDays(today, dayCount),
        }))}
      />
      <ReminderPreview
        recordId={medication?.id}
        storedDueOn={medication && findRefillDueDate(medication, today)}
        dueOn={findRefillDueDate(values, today) ?? ''}
        leadDays={leadDays}
      />
    </>
  )
}
