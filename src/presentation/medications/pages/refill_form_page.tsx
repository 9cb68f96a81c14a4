import type { ReactElement } from 'react'
import {
  describeDosage,
  medicationSchema,
  toMedicationDraft,
  toMedicationFormValues,
} from '@/domain/medications/medication'
import { useServices } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useInitialRecord } from '@/hooks/use_vault'
import { Card } from '../../components/card'
import { FormScreen } from '../../components/form/form_screen'
import { PetCaption } from '../../components/form/pet_caption'
import { IconCircle } from '../../components/icon_circle'
import { RowContent } from '../../components/list_row'
import { Notice } from '../../components/notice'
import { RECORD_ICONS } from '../../components/record_icons'
import { Screen } from '../../components/screen/screen'
import type { PageProps } from '../../navigation/routes'
import { RefillFields } from '../components/refill_fields'

export function RefillFormPage({ route }: PageProps<'RefillForm'>): ReactElement {
  const { records } = useServices()
  const { today } = useDisplayContext()
  const medication = useInitialRecord('medication', route.params.recordId)
  if (!medication) {
    return (
      <Screen title="Next refill">
        <Notice message="This medication was deleted." />
      </Screen>
    )
  }

  const { id, petId } = medication
  return (
    <FormScreen
      title="Next refill"
      saveLabel="Save refill date"
      petId={petId}
      initialValues={toMedicationFormValues({ ...medication, refillOn: undefined }, today)}
      schema={medicationSchema}
      onSave={(values) => records.saveRecord({ ...toMedicationDraft(values, petId), id })}
    >
      <PetCaption petId={petId} />
      <Card>
        <RowContent
          leading={<IconCircle {...RECORD_ICONS.medication} />}
          title={medication.name}
          subtitle={describeDosage(medication)}
        />
        <RefillFields medication={medication} />
      </Card>
    </FormScreen>
  )
}
