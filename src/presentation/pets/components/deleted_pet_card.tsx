import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { formatCount } from '@/domain/common/text'
import type { Pet } from '@/domain/pets/pet'
import { useServices } from '@/hooks/app_context'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { DestructiveButton } from '../../components/destructive_button'
import { useShowToast } from '../../components/feedback/toast'
import { useRunTask } from '../../components/feedback/use_run_task'
import { RowContent } from '../../components/list_row'
import { PetAvatar } from '../../components/pet_avatar'
import { Row } from '../../components/stack'

export function DeletedPetCard({ pet }: { pet: Pet }): ReactElement {
  const { deletedPets } = useServices()
  const runTask = useRunTask()
  const showToast = useShowToast()
  const remainingDays = deletedPets.getRemainingDays(pet)

  async function restorePet(): Promise<void> {
    await deletedPets.restorePet(pet)
    showToast(`${pet.name} is back`)
  }

  return (
    <Card>
      <RowContent
        leading={<PetAvatar pet={pet} size={48} />}
        title={pet.name}
        subtitle={
          remainingDays > 0
            ? `Erased in ${formatCount(remainingDays, 'day')}`
            : 'About to be erased'
        }
      />
      <Row canWrap gap="sm">
        <Button
          isCompact
          variant="tinted"
          icon={RotateCcw}
          label="Restore"
          accessibilityLabel={`Restore ${pet.name}`}
          onPress={() => runTask(restorePet)}
          style={{ flexGrow: 1 }}
        />
        <DestructiveButton
          isCompact
          label="Erase now"
          accessibilityLabel={`Erase ${pet.name} now`}
          dialog={{
            icon: Trash,
            title: `Erase ${pet.name}?`,
            message: "All their records and documents will be erased. This can't be undone.",
            confirmLabel: 'Erase',
          }}
          failureMessage="Couldn't erase everything. Please try again."
          onConfirm={() => deletedPets.purgePet(pet)}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </Card>
  )
}
