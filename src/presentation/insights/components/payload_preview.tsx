import { useMemo, useState, type ReactElement } from 'react'
import { formatDate } from '@/domain/calendar/date_format'
import { formatCount } from '@/domain/common/text'
import { buildInsightsPayload } from '@/domain/insights/payload/insights_payload'
import type { Pet } from '@/domain/pets/pet'
import { SPECIES_LABELS } from '@/domain/pets/pet_description'
import { getLivingPets } from '@/domain/vault/household'
import { formatMass } from '@/domain/weight/weight_units'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useInsightsState } from '@/hooks/use_insights'
import { useVault, useVaultIndex } from '@/hooks/use_vault'
import { SPACING } from '@/theme/geometry'
import { Card } from '../../components/card'
import { DetailRow } from '../../components/detail_row'
import { PetSelector } from '../../components/pet_selector'
import { Section } from '../../components/section'
import { Text } from '../../components/text'

/** Lists every value of a pet's payload. Consent covers all pets, so each can be inspected. */
export function PayloadPreview({ initialPetId }: { initialPetId?: string }): ReactElement {
  const { endpoint } = useInsightsState()
  const pets = useVault(getLivingPets)
  const [selectedPetId, setSelectedPetId] = useState(initialPetId)
  const pet = pets.find(({ id }) => id === selectedPetId) ?? pets[0]
  return (
    <Section title="Exactly what would be sent">
      {pets.length > 1 && (
        <PetSelector pets={pets} selectedPetId={pet?.id} onSelect={setSelectedPetId} />
      )}
      <Card tone="neutral" style={{ gap: SPACING.sm, padding: SPACING.md }}>
        {pet ? (
          <PayloadRows pet={pet} />
        ) : (
          <Text>
            Once you add a pet: its species, age in years, dated weights, vaccine and medication
            names, and visit reasons.
          </Text>
        )}
      </Card>
      {endpoint && (
        <Text selectable variant="caption">
          To {endpoint.model} at {endpoint.address}
        </Text>
      )}
      <Text variant="caption">
        Phone numbers, emails, and the names, microchip and policy numbers saved in Tailkeep are
        removed first. Notes, photos and documents are never sent.
      </Text>
    </Section>
  )
}

function PayloadRows({ pet }: { pet: Pet }): ReactElement {
  const index = useVaultIndex()
  const { pastIdentifiers } = useInsightsState()
  const { today, locale } = useDisplayContext()
  const { species, ageYears, weights, vaccines, medications, visits } = useMemo(
    () => buildInsightsPayload(index, pet, today, pastIdentifiers).payload,
    [index, pet, today, pastIdentifiers],
  )
  const linesByLabel = {
    Species: [SPECIES_LABELS[species]],
    Age: ageYears === null ? [] : [formatCount(ageYears, 'year')],
    Weights: weights.map(
      ({ date, grams }) => `${formatDate(date, locale)}: ${formatMass(grams, 'g', locale)}`,
    ),
    Vaccines: vaccines.map(({ name }) => name),
    Medications: medications.map(({ name }) => name),
    'Visit reasons': visits.map(({ reason }) => reason),
  }
  return (
    <>
      {Object.entries(linesByLabel).map(([label, lines]) => (
        <DetailRow key={label} label={label} value={lines.join('\n')} />
      ))}
    </>
  )
}
