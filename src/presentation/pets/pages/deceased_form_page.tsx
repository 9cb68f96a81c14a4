import Heart from 'lucide-react-native/icons/heart'
import type { ReactElement } from 'react'
import { createDeceasedSchema } from '@/domain/pets/pet'
import { useServices } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import { usePet } from '@/hooks/use_vault'
import { BadgedAvatar } from '../../components/badged_avatar'
import { Card } from '../../components/card'
import { EmptyState } from '../../components/empty_state'
import { DateField } from '../../components/form/date_field'
import { FormScreen } from '../../components/form/form_screen'
import type { PageProps } from '../../navigation/routes'
import { MissingPetPage } from './missing_pet_page'

export function DeceasedFormPage({ route }: PageProps<'DeceasedForm'>): ReactElement {
  const { records } = useServices()
  const { today } = useDisplayContext()
  const pet = usePet(route.params.petId)
  if (!pet) return <MissingPetPage />

  return (
    <FormScreen
      title="In memory"
      saveLabel="Save"
      petId={pet.id}
      initialValues={{ deceasedOn: today }}
      schema={createDeceasedSchema(pet, today)}
      onSave={({ deceasedOn }) => records.saveRecord({ ...pet, deceasedOn })}
    >
      <Card>
        <EmptyState
          artwork={<BadgedAvatar pet={pet} badge={{ icon: Heart, tone: 'vaccine' }} />}
          title="We're so sorry"
          message={`Reminders for ${pet.name} will stop. Every record stays here for as long as you want it.`}
        />
        <DateField name="deceasedOn" label="Date" maximumDate={today} />
      </Card>
    </FormScreen>
  )
}
