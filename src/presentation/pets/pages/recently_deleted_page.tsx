import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { RETENTION_DAYS } from '@/domain/pets/deleted_pets'
import { getDeletedPets } from '@/domain/vault/household'
import { useVault } from '@/hooks/use_vault'
import { EmptyState } from '../../components/empty_state'
import { IconArtwork } from '../../components/icon_artwork'
import { Notice } from '../../components/notice'
import { Screen } from '../../components/screen/screen'
import { DeletedPetCard } from '../components/deleted_pet_card'

const RETENTION_MESSAGE = `A deleted pet stays here for ${RETENTION_DAYS} days, with all their records.`

export function RecentlyDeletedPage(): ReactElement {
  const pets = useVault(getDeletedPets)
  return (
    <Screen title="Recently deleted">
      {pets.length > 0 ? (
        <Notice message={RETENTION_MESSAGE} />
      ) : (
        <EmptyState
          artwork={<IconArtwork icon={Trash} tone="info" />}
          title="Nothing here"
          message={RETENTION_MESSAGE}
        />
      )}
      {pets.map((pet) => (
        <DeletedPetCard key={pet.id} pet={pet} />
      ))}
    </Screen>
  )
}
