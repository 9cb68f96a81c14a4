import type { ReactElement } from 'react'
import { getLivingPets } from '@/domain/vault/household'
import { useVault } from '@/hooks/use_vault'
import { Card } from '../../components/card'
import { PetSelector } from '../../components/pet_selector'
import { Section } from '../../components/section'
import { Text } from '../../components/text'
import { TriageCard } from './triage_card'

interface TriageSectionProps {
  petId: string | undefined
  onSelectPet(petId: string): void
}

/** Assumes none of several pets, because the user reads these details out to a vet. */
export function TriageSection({ petId, onSelectPet }: TriageSectionProps): ReactElement | null {
  const pets = useVault(getLivingPets)
  const pet = pets.length === 1 ? pets[0] : pets.find(({ id }) => id === petId)
  if (pets.length === 0) return null

  return (
    <Section title="What the vet will ask">
      {pet ? (
        <TriageCard pet={pet} onChangePet={onSelectPet} />
      ) : (
        <Card>
          <Text variant="rowTitle">Which pet needs help?</Text>
          <PetSelector pets={pets} selectedPetId={undefined} onSelect={onSelectPet} />
        </Card>
      )}
    </Section>
  )
}
