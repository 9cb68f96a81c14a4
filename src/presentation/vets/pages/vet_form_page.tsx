import type { ReactElement } from 'react'
import { createVetSchema, toVetDraft, toVetFormValues } from '@/domain/contacts/vet'
import { useServices } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useInitialRecord } from '@/hooks/use_vault'
import { Card } from '../../components/card'
import { FormScreen } from '../../components/form/form_screen'
import { SwitchField } from '../../components/form/switch_field'
import { TextField } from '../../components/form/text_field'
import type { PageProps } from '../../navigation/routes'

export function VetFormPage({ route }: PageProps<'VetForm'>): ReactElement {
  const { vetId, isEmergency } = route.params
  const { records } = useServices()
  const { regionCode } = useDisplayContext()
  const vet = useInitialRecord('vet', vetId)
  return (
    <FormScreen
      title={vet ? 'Edit vet' : 'Add vet'}
      saveLabel="Save vet"
      initialValues={toVetFormValues(vet ?? { isEmergency }, regionCode)}
      schema={createVetSchema(regionCode)}
      onSave={(values) => records.saveRecord({ ...toVetDraft(values, regionCode), id: vetId })}
      deletion={
        vet && {
          recordId: vet.id,
          label: 'Delete vet',
          message: `Visits and vaccines stay, but will no longer name ${vet.name}.`,
        }
      }
    >
      <Card>
        <TextField
          name="name"
          label="Vet or hospital name"
          autoFocus={!vet}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
        />
        <TextField name="phone" label="Phone" inputMode="tel" />
        <SwitchField name="isEmergency" label="Emergency vet" hint="SOS calls this number" />
      </Card>
      <Card>
        <TextField
          name="clinic"
          label="Clinic (optional)"
          autoCapitalize="words"
          enterKeyHint="next"
        />
        <TextField
          name="address"
          label="Address (optional)"
          hint="For directions in an emergency"
          autoCapitalize="words"
        />
      </Card>
    </FormScreen>
  )
}
