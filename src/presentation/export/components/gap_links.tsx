import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { joinDetails } from '@/domain/common/text'
import type { BoardingGap } from '@/domain/export/boarding_checks'
import { useEditDenial } from '@/hooks/use_access'
import { Button } from '../../components/button'
import { Section } from '../../components/section'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'
import type { Destination } from '../../navigation/destinations'
import { useRootNavigation } from '../../navigation/routes'

export function GapLinks({
  petId,
  gaps,
}: {
  petId: string
  gaps: readonly BoardingGap[]
}): ReactElement | null {
  const navigation = useRootNavigation()
  const isEditable = useEditDenial(petId) === undefined
  if (gaps.length === 0) return null

  return (
    <Section title="Not recorded yet">
      {isEditable ? (
        <Row canWrap gap="sm">
          {gaps.map((gap) => (
            <Button
              key={gap.label}
              isCompact
              variant="dashed"
              icon={Plus}
              label={gap.label}
              accessibilityLabel={`Add ${gap.label.toLowerCase()}`}
              onPress={() => navigation.navigate(...getGapDestination(gap, petId))}
            />
          ))}
        </Row>
      ) : (
        <Text>{joinDetails(gaps.map(({ label }) => label))}</Text>
      )}
    </Section>
  )
}

function getGapDestination({ recordType, fieldName }: BoardingGap, petId: string): Destination {
  const destinations: Record<BoardingGap['recordType'], Destination> = {
    pet: ['PetForm', { petId, focusedFieldName: fieldName }],
    vaccine: ['VaccineForm', { petId }],
    weight: ['WeightForm', { petId }],
    ownerContact: ['OwnerContactForm', undefined],
    vet: ['VetForm', { isEmergency: true }],
  }
  return destinations[recordType]
}
