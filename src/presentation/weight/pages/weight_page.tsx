import type { ReactElement } from 'react'
import { findLatestWeight } from '@/domain/weight/weight_entry'
import { getWeightHistory } from '@/domain/weight/weight_history'
import { usePetRecords } from '@/hooks/use_vault'
import { RECORD_ICONS } from '../../components/record_icons'
import { useRootNavigation } from '../../navigation/routes'
import { PetRecordList, type PetTabProps } from '../../pets/components/pet_record_list'
import { TimelineRow } from '../../timeline/components/timeline_row'
import { WeightTrendCard } from '../components/weight_trend_card'

export function WeightPage({ pet }: PetTabProps): ReactElement {
  const navigation = useRootNavigation()
  const entries = usePetRecords(pet.id, 'weight')
  const latestEntry = findLatestWeight(entries)
  return (
    <PetRecordList
      pet={pet}
      header={
        latestEntry && (
          <WeightTrendCard key={latestEntry.id} entries={entries} latestEntry={latestEntry} />
        )
      }
      sections={[{ layout: 'rows', items: getWeightHistory(entries) }]}
      getKey={({ record }) => record.id}
      renderItem={(entry) => <TimelineRow showsYear entry={entry} />}
      addAction={{
        label: 'Add weight',
        onPress: () => navigation.navigate('WeightForm', { petId: pet.id }),
      }}
      empty={{
        badge: RECORD_ICONS.weight,
        title: 'No weights yet',
        message: 'Slow changes are easy to miss. A chart makes them plain.',
      }}
    />
  )
}
