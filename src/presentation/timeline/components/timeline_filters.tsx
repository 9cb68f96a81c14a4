import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import type { TimelineFilter } from '@/domain/timeline/timeline_search'
import { SPACING } from '@/theme/geometry'
import { ChipGroup, toOptions } from '../../components/chip_group'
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
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <ChipGroup
          label="Record type"
          options={TYPE_OPTIONS}
          value={filter.type}
          onChange={(type) => onChange({ ...filter, type })}
        />
      </ScrollView>
    </Column>
  )
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.sm },
  chips: { paddingHorizontal: SPACING.lg },
})
