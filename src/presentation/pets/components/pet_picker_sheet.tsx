import type { ReactElement } from 'react'
import type { Pet } from '@/domain/pets/pet'
import { describeBreed } from '@/domain/pets/pet_description'
import { OptionSheet } from '../../components/overlays/option_sheet'
import { PetAvatar } from '../../components/pet_avatar'

interface PetPickerSheetProps {
  pets: readonly Pet[]
  selectedPetId: string
  onSelect(petId: string): void
  onClose(): void
}

export function PetPickerSheet({
  pets,
  selectedPetId,
  onSelect,
  onClose,
}: PetPickerSheetProps): ReactElement {
  const options = pets.map((pet) => ({
    label: pet.name,
    description: describeBreed(pet),
    leading: <PetAvatar pet={pet} size={40} />,
    isSelected: pet.id === selectedPetId,
    onPress: () => onSelect(pet.id),
  }))
  return <OptionSheet title="Choose a pet" options={options} onClose={onClose} />
}
