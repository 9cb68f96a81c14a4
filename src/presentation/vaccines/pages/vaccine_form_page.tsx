import type { ReactElement } from 'react'
import { getLatestDoses } from '@/domain/vaccines/latest_doses'
import { createVaccineSchema, toVaccineDraft, toVaccineFormValues } from '@/domain/vaccines/vaccine'
import { getVaccineSuggestions } from '@/domain/vaccines/vaccine_components'
import { useServices } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useStagingArea } from '@/hooks/use_staging_area'
import { useInitialRecord, usePet, usePetRecords } from '@/hooks/use_vault'
import { Card } from '../../components/card'
import { SuggestionChips } from '../../components/form/choice_field'
import { FormScreen } from '../../components/form/form_screen'
import { PetCaption } from '../../components/form/pet_caption'
import { TextField } from '../../components/form/text_field'
import { VetField } from '../../components/form/vet_field'
import { CertificateField } from '../../documents/components/certificate_field'
import type { PageProps } from '../../navigation/routes'
import { MissingPetPage } from '../../pets/pages/missing_pet_page'
import { DueDoseNotice } from '../components/due_dose_notice'
import { ValidityFields } from '../components/validity_fields'

export function VaccineFormPage({ route }: PageProps<'VaccineForm'>): ReactElement {
  const { petId, recordId, previousDoseId } = route.params
  const { documents } = useServices()
  const staging = useStagingArea()
  const { today } = useDisplayContext()
  const pet = usePet(petId)
  const vaccine = useInitialRecord('vaccine', recordId)
  const expiringDoses = usePetRecords(petId, 'vaccine').filter(({ expiresOn }) => expiresOn)
  if (!pet) return <MissingPetPage />

  const previousDose = getLatestDoses(expiringDoses, pet.species).find(
    (dose) => dose.vaccine.id === previousDoseId,
  )
  const prefilledFields = { name: previousDose?.boosterName, vetId: previousDose?.vaccine.vetId }
  return (
    <FormScreen
      title={vaccine ? 'Edit vaccine' : 'Add vaccine'}
      saveLabel="Save vaccine"
      petId={petId}
      initialValues={toVaccineFormValues(vaccine ?? prefilledFields, today)}
      schema={createVaccineSchema(today)}
      onSave={(values) =>
        documents.saveVaccineWithCertificate(
          { ...toVaccineDraft(values, petId), id: vaccine?.id },
          staging.area,
        )
      }
      deletion={
        vaccine && {
          recordId: vaccine.id,
          label: 'Delete vaccine',
          message: `This dose of ${vaccine.name} and its reminder will be removed.`,
        }
      }
    >
      <PetCaption petId={petId} />
      {vaccine && <DueDoseNotice vaccine={vaccine} />}
      <Card>
        <TextField name="name" label="Vaccine" autoCapitalize="words" autoCorrect={false} />
        <SuggestionChips name="name" suggestions={getVaccineSuggestions(pet.species)} />
        <ValidityFields pet={pet} vaccine={vaccine} />
      </Card>
      <Card>
        <VetField name="vetId" label="Vet (optional)" />
        <TextField
          name="lotNo"
          label="Lot number (optional)"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <CertificateField petId={petId} staging={staging} />
      </Card>
    </FormScreen>
  )
}
