import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import type { Pet } from '@/domain/pets/pet'
import type { PetEvidence, PetMatch } from '@/domain/scan/parsed_scan'
import { getPets } from '@/domain/vault/household'
import { useVault } from '@/hooks/use_vault'
import { Badge } from '../../components/badge'
import { Card } from '../../components/card'
import { Notice } from '../../components/notice'
import { PetSelector } from '../../components/pet_selector'
import { Column } from '../../components/stack'

const EVIDENCE_TEXTS: Record<PetEvidence, string> = {
  name: 'Name matches',
  microchip: 'Microchip matches',
  nameAndMicrochip: 'Name and microchip match',
}

interface PetMatchCardProps {
  match: PetMatch
  selectedPetId: string | undefined
  onSelect(petId: string): void
}

export function PetMatchCard({ match, selectedPetId, onSelect }: PetMatchCardProps): ReactElement {
  const pets = useVault(getPets)
  const description = describeMatch(match, pets)
  const isMatched = match.status === 'matched'
  return (
    <Card>
      <PetSelector pets={pets} selectedPetId={selectedPetId} onSelect={onSelect} />
      {isMatched && match.petId === selectedPetId ? (
        <Column align="center">
          <Badge icon={Check} tone="success" label={description} />
        </Column>
      ) : (
        <Notice
          tone={selectedPetId && !isMatched ? 'info' : 'warning'}
          title={isMatched ? 'Is this the right pet?' : 'Whose document is this?'}
          message={`${description}.`}
        />
      )}
    </Card>
  )
}

function describeMatch(match: PetMatch, pets: readonly Pet[]): string {
  const getName = (petId: string): string =>
    pets.find(({ id }) => id === petId)?.name ?? 'a deleted pet'

  switch (match.status) {
    case 'matched':
      return `${EVIDENCE_TEXTS[match.evidence]} ${getName(match.petId)}`
    case 'conflict':
      return `The name matches ${getName(match.namePetId)}, but the microchip matches ${getName(match.microchipPetId)}`
    case 'uncertain':
      return `It could be for ${match.petIds.map(getName).join(' or ')}`
    case 'unmatched':
      return "We didn't find a name or microchip that matches one of your pets"
  }
}
