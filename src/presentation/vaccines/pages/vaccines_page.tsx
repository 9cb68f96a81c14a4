import { useMemo, type ReactElement } from 'react'
import { sortAscending, sortDescending } from '@/domain/common/collections'
import type { Pet } from '@/domain/pets/pet'
import { getLatestDoses, type LatestDose } from '@/domain/vaccines/latest_doses'
import type { Vaccine } from '@/domain/vaccines/vaccine'
import { usePetRecords } from '@/hooks/use_vault'
import { RECORD_ICONS } from '../../components/record_icons'
import type { ListSection } from '../../components/screen/card_list'
import { useRootNavigation } from '../../navigation/routes'
import { PetRecordList, type PetTabProps } from '../../pets/components/pet_record_list'
import { TimelineRow } from '../../timeline/components/timeline_row'
import { VaccineCard } from '../components/vaccine_card'

const LATEST_POSSIBLE_DATE = '9999-12-31'

export function VaccinesPage({ pet }: PetTabProps): ReactElement {
  const navigation = useRootNavigation()
  const vaccines = usePetRecords(pet.id, 'vaccine')
  const sections = useMemo(() => getSections(pet, vaccines), [pet, vaccines])
  return (
    <PetRecordList
      pet={pet}
      sections={sections}
      getKey={(item) => ('vaccine' in item ? item.vaccine.id : item.id)}
      renderItem={(item) =>
        'vaccine' in item ? (
          <VaccineCard pet={pet} {...item} />
        ) : (
          <TimelineRow showsYear entry={{ date: item.givenOn, record: item }} />
        )
      }
      addAction={{
        label: 'Add vaccine',
        onPress: () => navigation.navigate('VaccineForm', { petId: pet.id }),
      }}
      empty={{
        badge: RECORD_ICONS.vaccine,
        title: 'No vaccines yet',
        message: "Add the latest dose and we'll remind you before it expires.",
      }}
    />
  )
}

/** A deceased pet's doses are all history, so none of them raises an alert. */
function getSections(pet: Pet, vaccines: readonly Vaccine[]): ListSection<LatestDose | Vaccine>[] {
  const latestDoses = pet.deceasedOn ? [] : getLatestDoses(vaccines, pet.species)
  const latestVaccines = new Set(latestDoses.map(({ vaccine }) => vaccine))
  const earlierDoses = vaccines.filter((vaccine) => !latestVaccines.has(vaccine))
  return [
    {
      layout: 'cards',
      items: sortAscending(latestDoses, ({ vaccine }) => vaccine.expiresOn ?? LATEST_POSSIBLE_DATE),
    },
    {
      layout: 'rows',
      title: 'Earlier doses',
      items: sortDescending(earlierDoses, ({ givenOn }) => givenOn),
    },
  ]
}
