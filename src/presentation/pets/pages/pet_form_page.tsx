import type { ReactElement } from 'react'
import { createPetSchema, getNextAvatarColor, toPetFormValues } from '@/domain/pets/pet'
import { SEX_LABELS, SPECIES_LABELS } from '@/domain/pets/pet_description'
import { getPets } from '@/domain/vault/household'
import { useServices } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useInitialRecord, useVault } from '@/hooks/use_vault'
import { Card } from '../../components/card'
import { toOptions } from '../../components/chip_group'
import { ChoiceField } from '../../components/form/choice_field'
import { DateField } from '../../components/form/date_field'
import { FieldPair } from '../../components/form/field_frame'
import { FormScreen } from '../../components/form/form_screen'
import { SwitchField } from '../../components/form/switch_field'
import { TextField } from '../../components/form/text_field'
import { VetField } from '../../components/form/vet_field'
import { Section } from '../../components/section'
import type { PageProps } from '../../navigation/routes'
import { PhotoField } from '../components/photo_field'

const SPECIES_OPTIONS = toOptions(SPECIES_LABELS)
const SEX_OPTIONS = toOptions({ ...SEX_LABELS, '': 'Not set' })

export function PetFormPage({ navigation, route }: PageProps<'PetForm'>): ReactElement {
  const { petId, focusedFieldName } = route.params
  const { pets } = useServices()
  const { today } = useDisplayContext()
  const pet = useInitialRecord('pet', petId)
  const petCount = useVault(getPets).length
  return (
    <FormScreen
      title={pet ? 'Edit pet' : 'Add pet'}
      saveLabel="Save pet"
      petId={pet?.id}
      initialValues={toPetFormValues(pet ?? { avatarColor: getNextAvatarColor(petCount) })}
      schema={createPetSchema(today)}
      onSave={(values) => pets.savePet(values, pet)}
      onSaved={pet ? undefined : ({ id }) => navigation.replace('PetDetail', { petId: id })}
    >
      <PhotoField />
      <Card>
        <TextField
          name="name"
          label="Name"
          autoFocus={!pet}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <ChoiceField name="species" label="Species" options={SPECIES_OPTIONS} />
      </Card>
      <Section title="Details (all optional)">
        <Card>
          <FieldPair>
            <TextField
              name="breed"
              label="Breed"
              autoFocus={focusedFieldName === 'breed'}
              autoCapitalize="words"
            />
            <DateField name="birthDate" label="Birth date" maximumDate={today} isClearable />
          </FieldPair>
          <ChoiceField name="sex" label="Sex" options={SEX_OPTIONS} />
          <SwitchField name="isNeutered" label="Spayed or neutered" />
        </Card>
      </Section>
      <Section title="Health and care">
        <Card>
          <VetField name="emergencyVetId" label="Emergency vet" isEmergency />
          <TextField
            name="allergies"
            label="Allergies"
            autoFocus={focusedFieldName === 'allergies'}
            placeholder="Medicines, foods, or “None known”"
            multiline
          />
          <TextField
            name="conditions"
            label="Conditions"
            autoFocus={focusedFieldName === 'conditions'}
            placeholder="Anything a vet or sitter should know"
            multiline
          />
          <TextField
            name="feedingNotes"
            label="Feeding"
            autoFocus={focusedFieldName === 'feedingNotes'}
            placeholder="What, how much and when"
            multiline
          />
          <TextField
            name="careNotes"
            label="Care notes"
            autoFocus={focusedFieldName === 'careNotes'}
            placeholder="Walks, habits, fears"
            multiline
          />
        </Card>
      </Section>
      <Section title="Microchip and insurance">
        <Card>
          <TextField
            name="microchipNo"
            label="Microchip number"
            autoFocus={focusedFieldName === 'microchipNo'}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            enterKeyHint="next"
          />
          <TextField
            name="microchipRegistry"
            label="Microchip registry"
            autoCapitalize="words"
            enterKeyHint="next"
          />
          <TextField
            name="insurer"
            label="Insurer"
            autoFocus={focusedFieldName === 'insurer'}
            autoCapitalize="words"
            enterKeyHint="next"
          />
          <TextField
            name="policyNo"
            label="Policy number"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Card>
      </Section>
    </FormScreen>
  )
}
