import type { ReactElement } from 'react'
import {
  customReminderSchema,
  toCustomReminderDraft,
  toCustomReminderFormValues,
} from '@/domain/reminders/custom_reminder'
import { describeLeadDays } from '@/domain/reminders/lead_times'
import { useServices } from '@/hooks/app_context'
import { useEditablePets } from '@/hooks/use_access'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useInitialRecord } from '@/hooks/use_vault'
import { Card } from '../../components/card'
import { ChoiceField, SuggestionChips } from '../../components/form/choice_field'
import { DateField } from '../../components/form/date_field'
import { FormScreen } from '../../components/form/form_screen'
import { PetCaption } from '../../components/form/pet_caption'
import { PetField } from '../../components/form/pet_field'
import { TextField } from '../../components/form/text_field'
import type { PageProps } from '../../navigation/routes'
import { RepeatFields } from '../components/repeat_fields'

const TITLE_SUGGESTIONS = ['Flea and tick', 'Worming', 'Grooming']
const LEAD_DAY_CHOICES = [0, 1, 3, 7]

export function ReminderFormPage({ route }: PageProps<'ReminderForm'>): ReactElement {
  const { records } = useServices()
  const { today } = useDisplayContext()
  const pets = useEditablePets()
  const reminder = useInitialRecord('customReminder', route.params.recordId)
  const petId = route.params.petId ?? (pets.length === 1 ? pets[0]?.id : undefined)
  const initialValues = toCustomReminderFormValues(
    reminder ?? { petId, dueOn: route.params.dueOn ?? today },
  )
  const leadDayOptions = [...new Set([...LEAD_DAY_CHOICES, initialValues.leadDays])].map(
    (value) => ({
      value,
      label: describeLeadDays(value),
    }),
  )
  return (
    <FormScreen
      title={reminder ? 'Edit reminder' : 'Add reminder'}
      saveLabel="Save reminder"
      petId={petId}
      initialValues={initialValues}
      schema={customReminderSchema}
      onSave={(values) =>
        records.saveRecord({ ...toCustomReminderDraft(values), id: reminder?.id })
      }
      deletion={
        reminder && {
          recordId: reminder.id,
          label: 'Delete reminder',
          message: `You won't be reminded about ${reminder.title} again.`,
        }
      }
    >
      {petId && <PetCaption petId={petId} />}
      <Card>
        {!petId && <PetField name="petId" label="For" pets={pets} />}
        <TextField name="title" label="Remind me about" />
        <SuggestionChips name="title" suggestions={TITLE_SUGGESTIONS} />
        <DateField name="dueOn" label={reminder?.repeat ? 'First due' : 'Due'} />
        <RepeatFields />
        <ChoiceField name="leadDays" label="Notify me" options={leadDayOptions} />
      </Card>
    </FormScreen>
  )
}
