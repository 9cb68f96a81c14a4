import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { getDeletedPets, getPets } from '@/domain/vault/household'
import { useAddPetDenial } from '@/hooks/use_access'
import { useVault } from '@/hooks/use_vault'
import { RestoreBackupButton } from '../../backup/components/restore_backup_button'
import { Button } from '../../components/button'
import { CardList } from '../../components/screen/card_list'
import { Screen } from '../../components/screen/screen'
import { useRootNavigation } from '../../navigation/routes'
import { EditablePetNotice } from '../../paywall/components/editable_pet_notice'
import { SyncNotice } from '../../sync/components/sync_notice'
import { SyncStatusButton } from '../../sync/components/sync_status_button'
import { NoPetsState } from '../components/no_pets_state'
import { PetCard } from '../components/pet_card'

export function PetsPage(): ReactElement {
  const navigation = useRootNavigation()
  const pets = useVault(getPets)
  const deletedPetCount = useVault(getDeletedPets).length
  const denial = useAddPetDenial()

  function addPet(): void {
    if (denial) navigation.navigate('Paywall', { next: ['PetForm', {}] })
    else navigation.navigate('PetForm', {})
  }

  return (
    <Screen title="Pets" leading={<SyncStatusButton />} isScrollable={false}>
      <CardList
        header={
          <>
            <SyncNotice />
            <EditablePetNotice />
            {denial !== 'readOnlyVault' && (
              <Button variant="dashed" icon={Plus} label="Add pet" onPress={addPet} />
            )}
          </>
        }
        sections={[
          { layout: 'cards', items: pets.filter((pet) => !pet.deceasedOn) },
          { layout: 'cards', title: 'In memory', items: pets.filter((pet) => pet.deceasedOn) },
        ]}
        getKey={(pet) => pet.id}
        renderItem={(pet) => <PetCard pet={pet} />}
        emptyState={<NoPetsState />}
        footer={
          <>
            {pets.length === 0 && !denial && <RestoreBackupButton />}
            {deletedPetCount > 0 && (
              <Button
                isCompact
                variant="text"
                label={`Recently deleted (${deletedPetCount})`}
                onPress={() => navigation.navigate('RecentlyDeleted')}
              />
            )}
          </>
        }
      />
    </Screen>
  )
}
