import History from 'lucide-react-native/icons/history'
import Search from 'lucide-react-native/icons/search'
import { useMemo, useState, type ReactElement } from 'react'
import { getMonthStart } from '@/domain/calendar/calendar_grid'
import { formatMonthYear } from '@/domain/calendar/date_format'
import { groupBy } from '@/domain/common/collections'
import { getTimeline, getTimelineEntryKey, type TimelineEntry } from '@/domain/timeline/timeline'
import { filterTimeline, type TimelineFilter } from '@/domain/timeline/timeline_search'
import { getVets } from '@/domain/vault/household'
import { useEditDenial } from '@/hooks/use_access'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useVaultIndex } from '@/hooks/use_vault'
import type { ListSection } from '../../components/screen/card_list'
import { PatternsCard } from '../../insights/components/patterns_card'
import { PetRecordList, type PetTabProps } from '../../pets/components/pet_record_list'
import { AddRecordSheet } from '../components/add_record_sheet'
import { TimelineFilters } from '../components/timeline_filters'
import { TimelineRow } from '../components/timeline_row'

const NO_FILTER: TimelineFilter = { type: 'all', query: '' }

export function TimelinePage({ pet }: PetTabProps): ReactElement {
  const index = useVaultIndex()
  const { today, locale } = useDisplayContext()
  const isEditable = useEditDenial(pet.id) === undefined
  const [filter, setFilter] = useState(NO_FILTER)
  const [isAdding, setIsAdding] = useState(false)
  const entries = useMemo(() => getTimeline(index, pet.id, today), [index, pet.id, today])
  const sections = useMemo(
    () => groupByMonth(filterTimeline(entries, filter, getVets(index)), locale),
    [entries, filter, index, locale],
  )
  // During a search the results need the room that the keyboard leaves.
  const showsPatterns = !pet.deceasedOn && !filter.query
  const addAction = { label: 'Add record', onPress: () => setIsAdding(true) }

  const noRecords = {
    badge: { icon: History, tone: 'info' },
    title: 'No records yet',
    message: `Vaccines, visits, meds and weights for ${pet.name} will line up here.`,
    // Keeps the floating button, because Patterns can push this one off a short screen.
    action: isEditable ? { ...addAction, label: 'Add the first record' } : undefined,
  } as const
  const noMatches = {
    badge: { icon: Search, tone: 'info' },
    title: 'No matching records',
    message: 'Try another word or record type.',
    action: { label: 'Show all records', onPress: () => setFilter(NO_FILTER) },
  } as const

  return (
    <>
      <PetRecordList
        pet={pet}
        header={
          <>
            {showsPatterns && <PatternsCard pet={pet} />}
            {entries.length > 0 && <TimelineFilters filter={filter} onChange={setFilter} />}
          </>
        }
        sections={sections}
        getKey={getTimelineEntryKey}
        renderItem={(entry) => <TimelineRow entry={entry} />}
        addAction={addAction}
        empty={entries.length > 0 ? noMatches : noRecords}
      />
      {isAdding && <AddRecordSheet pet={pet} onClose={() => setIsAdding(false)} />}
    </>
  )
}

function groupByMonth(
  entries: readonly TimelineEntry[],
  locale: string,
): ListSection<TimelineEntry>[] {
  return [...groupBy(entries, ({ date }) => getMonthStart(date))].map(([monthStart, items]) => ({
    title: formatMonthYear(monthStart, locale),
    layout: 'rows',
    items,
  }))
}
