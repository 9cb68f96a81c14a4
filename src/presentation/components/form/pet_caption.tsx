import type { ReactElement } from 'react'
import { usePet } from '@/hooks/use_vault'
import { PetAvatar } from '../pet_avatar'
import { Row } from '../stack'
import { Text } from '../text'

/** Names the pet that a form is about. */
export function PetCaption({ petId }: { petId: string }): ReactElement | null {
  const pet = usePet(petId)
  if (!pet) return null
  return (
    <Row gap="sm">
      <PetAvatar pet={pet} size={32} />
      <Text variant="rowTitle">For {pet.name}</Text>
    </Row>
  )
}
