import type { ReactElement } from 'react'
import { formatDate } from '@/domain/calendar/date_format'
import { getEmergencyVets } from '@/domain/contacts/emergency_vets'
import { formatMicrochipNo } from '@/domain/pets/microchip'
import type { Pet } from '@/domain/pets/pet'
import { describeSex, SPECIES_LABELS } from '@/domain/pets/pet_description'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useVaultIndex } from '@/hooks/use_vault'
import { Card } from '../../components/card'
import { DetailRow } from '../../components/detail_row'
import { Section } from '../../components/section'

export function PetProfileDetails({ pet }: { pet: Pet }): ReactElement {
  const { locale } = useDisplayContext()
  const vetNames = getEmergencyVets(useVaultIndex(), pet.id).map(({ name }) => name)
  return (
    <>
      <Card>
        <DetailRow label="Species" value={SPECIES_LABELS[pet.species]} />
        <DetailRow label="Sex" value={describeSex(pet)} />
        <DetailRow label="Born" value={pet.birthDate && formatDate(pet.birthDate, locale)} />
        {pet.deceasedOn && (
          <DetailRow label="Passed away" value={formatDate(pet.deceasedOn, locale)} />
        )}
      </Card>
      <Section title="Health and care">
        <Card>
          <DetailRow label="Allergies" value={pet.allergies} isCritical />
          <DetailRow label="Conditions" value={pet.conditions} />
          <DetailRow label="Feeding" value={pet.feedingNotes} />
          <DetailRow label="Care notes" value={pet.careNotes} />
          <DetailRow label="Emergency" value={vetNames.join('\n')} />
        </Card>
      </Section>
      <Section title="Microchip and insurance">
        <Card>
          <DetailRow
            label="Microchip"
            value={pet.microchipNo && formatMicrochipNo(pet.microchipNo)}
          />
          <DetailRow label="Registry" value={pet.microchipRegistry} />
          <DetailRow label="Insurer" value={pet.insurer} />
          <DetailRow label="Policy" value={pet.policyNo} />
        </Card>
      </Section>
    </>
  )
}
