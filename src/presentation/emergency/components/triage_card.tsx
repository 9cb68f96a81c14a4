import { useState, type ReactElement } from 'react'
import { joinDetails } from '@/domain/common/text'
import { FREQUENCY_LABELS, isMedicationActive } from '@/domain/medications/medication'
import { formatMicrochipNo } from '@/domain/pets/microchip'
import type { Pet } from '@/domain/pets/pet'
import { formatAge, SPECIES_LABELS } from '@/domain/pets/pet_description'
import { getLivingPets } from '@/domain/vault/household'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useLatestWeightText } from '@/hooks/use_latest_weight'
import { usePetRecords, useVault } from '@/hooks/use_vault'
import { Button } from '../../components/button'
import { Card, Divider } from '../../components/card'
import { DetailRow } from '../../components/detail_row'
import { RowContent } from '../../components/list_row'
import { PetAvatar } from '../../components/pet_avatar'
import { PetPickerSheet } from '../../pets/components/pet_picker_sheet'

export function TriageCard({
  pet,
  onChangePet,
}: {
  pet: Pet
  onChangePet(petId: string): void
}): ReactElement {
  const { today } = useDisplayContext()
  const pets = useVault(getLivingPets)
  const weight = useLatestWeightText(pet.id)
  const [isChangingPet, setIsChangingPet] = useState(false)
  const medicationLines = usePetRecords(pet.id, 'medication')
    .filter((medication) => isMedicationActive(medication, today))
    .map(
      ({ name, dose, frequency }) =>
        `${name}, ${dose} ${FREQUENCY_LABELS[frequency].toLowerCase()}`,
    )
  return (
    <Card>
      <RowContent
        leading={<PetAvatar pet={pet} size={44} />}
        title={pet.name}
        subtitle={joinDetails([SPECIES_LABELS[pet.species], formatAge(pet, today), weight])}
        trailing={
          pets.length > 1 && (
            <Button
              isCompact
              variant="outline"
              label="Change"
              accessibilityLabel="Change pet"
              onPress={() => setIsChangingPet(true)}
            />
          )
        }
      />
      <Divider />
      <DetailRow label="Allergies" value={pet.allergies} isCritical />
      <DetailRow label="Conditions" value={pet.conditions} />
      <DetailRow label="Medication" value={medicationLines.join('\n')} />
      <DetailRow label="Microchip" value={pet.microchipNo && formatMicrochipNo(pet.microchipNo)} />
      {isChangingPet && (
        <PetPickerSheet
          pets={pets}
          selectedPetId={pet.id}
          onSelect={onChangePet}
          onClose={() => setIsChangingPet(false)}
        />
      )}
    </Card>
  )
}
