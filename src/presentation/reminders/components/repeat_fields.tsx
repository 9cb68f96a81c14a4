import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import type { CustomReminderFormValues } from '@/domain/reminders/custom_reminder'
import { REPEAT_UNIT_LABELS } from '@/domain/reminders/recurrence'
import { toOptions } from '../../components/chip_group'
import { ChoiceField } from '../../components/form/choice_field'
import { TextField } from '../../components/form/text_field'

const REPEAT_OPTIONS = toOptions({ '': 'Never', ...REPEAT_UNIT_LABELS })

export function RepeatFields(): ReactElement {
  const { repeatUnit } = useFormikContext<CustomReminderFormValues>().values
  return (
    <>
      <ChoiceField name="repeatUnit" label="Repeat" options={REPEAT_OPTIONS} />
      {repeatUnit !== '' && (
        <TextField
          name="repeatInterval"
          label={`Every how many ${repeatUnit}s?`}
          hint="Counted from the due date above"
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
    </>
  )
}
