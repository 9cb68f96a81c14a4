import Heart from 'lucide-react-native/icons/heart'
import Pencil from 'lucide-react-native/icons/pencil'
import Undo from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import { joinDetails } from '@/domain/common/text'
import { RETENTION_DAYS } from '@/domain/pets/deleted_pets'
import type { Pet } from '@/domain/pets/pet'
import { describeBreed, formatAge } from '@/domain/pets/pet_description'
import { useServices } from '@/hooks/app_context'
import { useEditDenial } from '@/hooks/use_access'
import { useDisplayContext } from '@/hooks/use_display_context'
import { usePet } from '@/hooks/use_vault'
import { Button } from '../../components/button'
import { DeleteButton } from '../../components/delete_button'
import { useRunTask } from '../../components/feedback/use_run_task'
import { PetAvatar } from '../../components/pet_avatar'
import { ReadOnlyNotice } from '../../components/read_only_notice'
import { Screen } from '../../components/screen/screen'
import { Column } from '../../components/stack'
import { Text } from '../../components/text'
import { useRootNavigation, type PageProps } from '../../navigation/routes'
import { PetProfileDetails } from '../components/pet_profile_details'
import { MissingPetPage } from './missing_pet_page'

export function PetProfilePage({ navigation, route }: PageProps<'PetProfile'>): ReactElement {
  const { petId } = route.params
  const { today } = useDisplayContext()
  const pet = usePet(petId)
  const denial = useEditDenial(petId)
  if (!pet) return <MissingPetPage />

  return (
    <Screen
      title="Profile"
      petId={petId}
      footer={
        !denial && (
          <Button
            icon={Pencil}
            label="Edit"
            onPress={() => navigation.replace('PetForm', { petId })}
          />
        )
      }
    >
      <ReadOnlyNotice petId={petId} />
      <Column align="center" gap="xs">
        <PetAvatar pet={pet} size={112} />
        <Text role="heading" variant="display" align="center">
          {pet.name}
        </Text>
        <Text color="muted" align="center">
          {joinDetails([describeBreed(pet), formatAge(pet, today)])}
        </Text>
      </Column>
      <PetProfileDetails pet={pet} />
      <Column>
        {!denial && <DeceasedButton pet={pet} />}
        {denial !== 'readOnlyVault' && (
          <DeleteButton
            recordId={petId}
            label="Delete pet"
            message={`${pet.name} and all their records stay in Recently deleted for ${RETENTION_DAYS} days.`}
            onDeleted={() => navigation.popTo('Home')}
          />
        )}
      </Column>
    </Screen>
  )
}

function DeceasedButton({ pet }: { pet: Pet }): ReactElement {
  const { records } = useServices()
  const navigation = useRootNavigation()
  const runTask = useRunTask()
  if (!pet.deceasedOn) {
    return (
      <Button
        variant="text"
        icon={Heart}
        label="Mark as passed away"
        onPress={() => navigation.navigate('DeceasedForm', { petId: pet.id })}
      />
    )
  }
  return (
    <Button
      variant="text"
      icon={Undo}
      label="Marked by mistake? Undo"
      onPress={() => runTask(() => records.saveRecord({ ...pet, deceasedOn: undefined }))}
    />
  )
}
