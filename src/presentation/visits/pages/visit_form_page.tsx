import type { ReactElement } from 'react'
import { createVisitSchema, toVisitDraft, toVisitFormValues } from '@/domain/visits/visit'
import { usePorts, useServices } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useInitialRecord } from '@/hooks/use_vault'
import { Card } from '../../components/card'
import { SuggestionChips } from '../../components/form/choice_field'
import { DateField } from '../../components/form/date_field'
import { FieldPair } from '../../components/form/field_frame'
import { FormScreen } from '../../components/form/form_screen'
import { PetCaption } from '../../components/form/pet_caption'
import { SwitchField } from '../../components/form/switch_field'
import { TextField } from '../../components/form/text_field'
import { VetField } from '../../components/form/vet_field'
import type { PageProps } from '../../navigation/routes'

const REASON_SUGGESTIONS = ['Annual exam', 'Vaccination', 'Dental']

export function VisitFormPage({ route }: PageProps<'VisitForm'>): ReactElement {
  const { petId, recordId, reason } = route.params
  const { records } = useServices()
  const { today, locale } = useDisplayContext()
  const visit = useInitialRecord('visit', recordId)
  const initialValues = toVisitFormValues(visit ?? { reason }, today, usePorts().locale)
  return (
    <FormScreen
      title={visit ? 'Edit visit' : 'Add visit'}
      saveLabel="Save visit"
      petId={petId}
      initialValues={initialValues}
      schema={createVisitSchema(today, locale)}
      onSave={(values) =>
        records.saveRecord({ ...toVisitDraft(values, petId, locale), id: visit?.id })
      }
      deletion={
        visit && {
          recordId: visit.id,
          label: 'Delete visit',
          message: 'This visit and its notes will be removed.',
        }
      }
    >
      <PetCaption petId={petId} />
      <Card>
        <TextField name="reason" label="Reason" enterKeyHint="next" />
        <SuggestionChips name="reason" suggestions={REASON_SUGGESTIONS} />
        <FieldPair>
          <DateField name="date" label="Date" maximumDate={today} />
          <TextField
            name="cost"
            label="Cost (optional)"
            placeholder={initialValues.currency}
            inputMode="decimal"
          />
        </FieldPair>
        <SwitchField
          name="isExam"
          label="Counts as the annual exam"
          hint="The next one is due a year later"
        />
      </Card>
      <Card>
        <VetField name="vetId" label="Vet (optional)" />
        <TextField
          name="notes"
          label="Notes (optional)"
          placeholder="What the vet found and advised"
          multiline
        />
      </Card>
    </FormScreen>
  )
}
