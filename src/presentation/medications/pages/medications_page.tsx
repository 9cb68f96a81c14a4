import type { ReactElement } from 'react'
import { sortDescending } from '@/domain/common/collections'
import { isMedicationActive, type Medication } from '@/domain/medications/medication'
import { useDisplayContext } from '@/hooks/use_display_context'
import { usePetRecords } from '@/hooks/use_vault'
import { RECORD_ICONS } from '../../components/record_icons'
import { useRootNavigation } from '../../navigation/routes'
import { PetRecordList, type PetTabProps } from '../../pets/components/pet_record_list'
import { MedicationCard } from '../components/medication_card'

export function MedicationsPage({ pet }: PetTabProps): ReactElement {
  const navigation = useRootNavigation()
  const { today } = useDisplayContext()
  const medications = sortDescending(usePetRecords(pet.id, 'medication'), ({ startOn }) => startOn)

  function isActive(medication: Medication): boolean {
    return !pet.deceasedOn && isMedicationActive(medication, today)
  }

  return (
    <PetRecordList
      pet={pet}
      sections={[
        { title: 'Active', layout: 'cards', items: medications.filter(isActive) },
        {
          title: 'Past',
          layout: 'cards',
          items: medications.filter((medication) => !isActive(medication)),
        },
      ]}
      getKey={(medication) => medication.id}
      renderItem={(medication) => (
        <MedicationCard medication={medication} isActive={isActive(medication)} />
      )}
      addAction={{
        label: 'Add medication',
        onPress: () => navigation.navigate('MedicationForm', { petId: pet.id }),
      }}
      empty={{
        badge: RECORD_ICONS.medication,
        title: 'No medications yet',
        message: 'Keep doses at hand, and get a reminder before a refill is due.',
      }}
    />
  )
}
