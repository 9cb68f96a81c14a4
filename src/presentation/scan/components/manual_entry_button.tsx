import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactElement } from 'react'
import { getPets } from '@/domain/vault/household'
import { usePet, useVault } from '@/hooks/use_vault'
import { Button } from '../../components/button'
import { OptionSheet } from '../../components/overlays/option_sheet'
import { useRootNavigation } from '../../navigation/routes'
import { PetPickerSheet } from '../../pets/components/pet_picker_sheet'
import { getRecordFormOptions } from '../../timeline/components/add_record_sheet'

/** Asks for the pet if it is not known, then replaces the current screen with a record form. */
export function ManualEntryButton({ petId }: { petId: string | undefined }): ReactElement {
  const navigation = useRootNavigation()
  const pets = useVault(getPets)
  const [isChoosingPet, setIsChoosingPet] = useState(false)
  const [chosenPetId, setChosenPetId] = useState<string>()
  const chosenPet = usePet(chosenPetId)
  const knownPetId = pets.length === 1 ? pets[0]?.id : petId

  return (
    <>
      <Button
        variant="tinted"
        icon={Pencil}
        label="Enter it manually"
        onPress={() => (knownPetId ? setChosenPetId(knownPetId) : setIsChoosingPet(true))}
      />
      {isChoosingPet && (
        <PetPickerSheet
          pets={pets}
          selectedPetId=""
          onSelect={setChosenPetId}
          onClose={() => setIsChoosingPet(false)}
        />
      )}
      {chosenPet && (
        <OptionSheet
          title={`Add for ${chosenPet.name}`}
          options={getRecordFormOptions(chosenPet, (destination) =>
            navigation.replace(...destination),
          )}
          onClose={() => setChosenPetId(undefined)}
        />
      )}
    </>
  )
}
