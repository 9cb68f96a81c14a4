import type { ReactElement } from 'react'
import type { TimelineFilter } from '@/domain/timeline/timeline_search'
import { toOptions } from '../../components/chip_group'
import { FilterChips } from '../../components/filter_chips'
import { SearchInput } from '../../components/search_input'
import { Column } from '../../components/stack'

const TYPE_OPTIONS = toOptions<TimelineFilter['type']>({
  all: 'All',
  vaccine: 'Vaccines',
  visit: 'Visits',
  medication: 'Meds',
  weight: 'Weight',
  document: 'Docs',
})

interface TimelineFiltersProps {
  filter: TimelineFilter
  onChange(filter: TimelineFilter): void
}

export function TimelineFilters({ filter, onChange }: TimelineFiltersProps): ReactElement {
  return (
    <Column gap="sm">
      <SearchInput
        label="Search records"
        value={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <FilterChips
        label="Record type"
        options={TYPE_OPTIONS}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
    </Column>
  )
}
