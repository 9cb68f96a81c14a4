import type { ReactElement } from 'react'
import {
  FREQUENCY_LABELS,
  medicationSchema,
  toMedicationDraft,
  toMedicationFormValues,
} from '@/domain/medications/medication'
import { useServices } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useInitialRecord } from '@/hooks/use_vault'
import { Card } from '../../components/card'
import { toOptions } from '../../components/chip_group'
import { ChoiceField } from '../../components/form/choice_field'
import { DateField } from '../../components/form/date_field'
import { FieldPair } from '../../components/form/field_frame'
import { FormScreen } from '../../components/form/form_screen'
import { PetCaption } from '../../components/form/pet_caption'
import { SwitchField } from '../../components/form/switch_field'
import { TextField } from '../../components/form/text_field'
import type { PageProps } from '../../navigation/routes'
import { RefillFields } from '../components/refill_fields'

const FREQUENCY_OPTIONS = toOptions(FREQUENCY_LABELS)

export function MedicationFormPage({ route }: PageProps<'MedicationForm'>): ReactElement {
  const { petId, recordId } = route.params
  const { records } = useServices()
  const { today } = useDisplayContext()
  const medication = useInitialRecord('medication', recordId)
  return (
    <FormScreen
      title={medication ? 'Edit medication' : 'Add medication'}
      saveLabel="Save medication"
      petId={petId}
      initialValues={toMedicationFormValues(medication ?? {}, today)}
      schema={medicationSchema}
      onSave={(values) =>
        records.saveRecord({ ...toMedicationDraft(values, petId), id: medication?.id })
      }
      deletion={
        medication && {
          recordId: medication.id,
          label: 'Delete medication',
          message: `${medication.name} and its reminder will be removed. To keep it in the history, turn off “Still taking it” instead.`,
        }
      }
    >
      <PetCaption petId={petId} />
      <Card>
        <TextField
          name="name"
          label="Medication"
          autoFocus={!medication}
          autoCorrect={false}
          enterKeyHint="next"
        />
        <TextField
          name="dose"
          label="Dose"
          placeholder="As on the label, such as 2.5 mg"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ChoiceField name="frequency" label="How often" options={FREQUENCY_OPTIONS} />
        <TextField
          name="instructions"
          label="Instructions (optional)"
          placeholder="Such as “with food”"
          multiline
        />
      </Card>
      <Card>
        <FieldPair>
          <DateField name="startOn" label="Start" />
          <DateField name="endOn" label="End (optional)" isClearable />
        </FieldPair>
        <SwitchField name="active" label="Still taking it" />
        <RefillFields medication={medication} />
      </Card>
    </FormScreen>
  )
}
