import Lock from 'lucide-react-native/icons/lock'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactElement } from 'react'
import { findChosenPet } from '@/domain/access/access'
import { getLivingPets } from '@/domain/vault/household'
import { useServices } from '@/hooks/app_context'
import { useAddPetDenial } from '@/hooks/use_access'
import { useDeviceSettings } from '@/hooks/use_device_settings'
import { usePet, useVaultIndex } from '@/hooks/use_vault'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { useRunTask } from '../../components/feedback/use_run_task'
import { Notice } from '../../components/notice'
import { ConfirmDialog } from '../../components/overlays/confirm_dialog'
import { PetSelector } from '../../components/pet_selector'
import { useRootNavigation } from '../../navigation/routes'

/** After a downgrade, asks which pet stays editable. Renders nothing once one has been chosen. */
export function EditablePetNotice(): ReactElement | null {
  const { billing } = useServices()
  const navigation = useRootNavigation()
  const index = useVaultIndex()
  const settings = useDeviceSettings()
  const isAtPetLimit = useAddPetDenial() === 'petLimit'
  const runTask = useRunTask()
  const [selectedPetId, setSelectedPetId] = useState<string>()
  const selectedPet = usePet(selectedPetId)
  const pets = getLivingPets(index)
  if (!isAtPetLimit || pets.length < 2 || findChosenPet(index, settings)) return null

  function confirmChoice(petId: string): void {
    setSelectedPetId(undefined)
    runTask(() => billing.chooseEditablePet(petId))
  }

  return (
    <Card>
      <Notice
        icon={Lock}
        title="Which pet do you want to keep editing?"
        message="The free plan edits one pet. The others keep their records, exports and reminders."
      />
      <PetSelector pets={pets} selectedPetId={selectedPetId} onSelect={setSelectedPetId} />
      <Button
        isCompact
        variant="text"
        label="Get or restore Plus instead"
        onPress={() => navigation.navigate('Paywall')}
      />
      {selectedPet && (
        <ConfirmDialog
          icon={Pencil}
          title={`Keep editing ${selectedPet.name}?`}
          message="Your other pets stay read-only until you get Plus."
          confirmLabel="Confirm"
          onConfirm={() => confirmChoice(selectedPet.id)}
          onCancel={() => setSelectedPetId(undefined)}
        />
      )}
    </Card>
  )
}
