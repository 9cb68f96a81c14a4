import { useMemo, type ReactElement } from 'react'
import { groupBy, sortDescending } from '@/domain/common/collections'
import { joinDetails } from '@/domain/common/text'
import type { Visit } from '@/domain/visits/visit'
import { formatTotalCost } from '@/domain/visits/visit_summary'
import { useDisplayContext } from '@/hooks/use_display_context'
import { usePetRecords } from '@/hooks/use_vault'
import { RECORD_ICONS } from '../../components/record_icons'
import type { ListSection } from '../../components/screen/card_list'
import { useRootNavigation } from '../../navigation/routes'
import { PetRecordList, type PetTabProps } from '../../pets/components/pet_record_list'
import { TimelineRow } from '../../timeline/components/timeline_row'
import { YearCostCard } from '../components/year_cost_card'

export function VisitsPage({ pet }: PetTabProps): ReactElement {
  const navigation = useRootNavigation()
  const { locale } = useDisplayContext()
  const visits = usePetRecords(pet.id, 'visit')
  const sections = useMemo(() => groupByYear(visits, locale), [visits, locale])
  return (
    <PetRecordList
      pet={pet}
      header={visits.length > 0 && <YearCostCard visits={visits} />}
      sections={sections}
      getKey={(visit) => visit.id}
      renderItem={(visit) => <TimelineRow entry={{ date: visit.date, record: visit }} />}
      addAction={{
        label: 'Add visit',
        onPress: () => navigation.navigate('VisitForm', { petId: pet.id }),
      }}
      empty={{
        badge: RECORD_ICONS.visit,
        title: 'No visits yet',
        message: "Add the last checkup and we'll remind you when the next one is due.",
      }}
    />
  )
}

function groupByYear(visits: readonly Visit[], locale: string): ListSection<Visit>[] {
  const sortedVisits = sortDescending(visits, ({ date }) => date)
  return [...groupBy(sortedVisits, ({ date }) => date.slice(0, 4))].map(([year, items]) => ({
    title: joinDetails([year, formatTotalCost(items, locale)]),
    layout: 'rows',
    items,
  }))
}
