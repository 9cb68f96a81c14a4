import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { joinDetails } from '@/domain/common/text'
import { findBoardingGaps, type BoardingGap } from '@/domain/export/boarding_checks'
import type { PetHistory } from '@/domain/export/pet_history'
import { useEditDenial } from '@/hooks/use_access'
import { Button } from '../../components/button'
import { Section } from '../../components/section'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'
import type { Destination } from '../../navigation/destinations'
import { useRootNavigation } from '../../navigation/routes'

export function BoardingGaps({ history }: { history: PetHistory }): ReactElement | null {
  const petId = history.pet.id
  const navigation = useRootNavigation()
  const isEditable = useEditDenial(petId) === undefined
  const gaps = findBoardingGaps(history)
  if (gaps.length === 0) return null

  const destinations: Record<BoardingGap['recordType'], Destination> = {
    pet: ['PetForm', { petId }],
    vaccine: ['VaccineForm', { petId }],
    weight: ['WeightForm', { petId }],
    ownerContact: ['OwnerContactForm', undefined],
    vet: ['VetForm', { isEmergency: true }],
  }
  return (
    <Section title="Not recorded yet">
      {isEditable ? (
        <Row canWrap gap="sm">
          {gaps.map(({ label, recordType }) => (
            <Button
              key={label}
              isCompact
              variant="dashed"
              icon={Plus}
              label={label}
              accessibilityLabel={`Add ${label.toLowerCase()}`}
              onPress={() => navigation.navigate(...destinations[recordType])}
            />
          ))}
        </Row>
      ) : (
        <Text>{joinDetails(gaps.map(({ label }) => label))}</Text>
      )}
    </Section>
  )
}
