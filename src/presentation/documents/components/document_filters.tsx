import type { ReactElement } from 'react'
import { DOCUMENT_TAG_LABELS, type PetDocument } from '@/domain/documents/document'
import type { DocumentFilter } from '@/domain/documents/document_search'
import { toOptions } from '../../components/chip_group'
import { FilterChips } from '../../components/filter_chips'
import { SearchInput } from '../../components/search_input'
import { Column } from '../../components/stack'

const TAG_OPTIONS = toOptions<DocumentFilter['tag']>({ all: 'All', ...DOCUMENT_TAG_LABELS })

interface DocumentFiltersProps {
  documents: readonly PetDocument[]
  filter: DocumentFilter
  onChange(filter: DocumentFilter): void
}

export function DocumentFilters({
  documents,
  filter,
  onChange,
}: DocumentFiltersProps): ReactElement {
  const options = TAG_OPTIONS.flatMap(({ value, label }) => {
    const documentCount = documents.filter(({ tag }) => value === 'all' || tag === value).length
    const isShown = documentCount > 0 || value === filter.tag
    return isShown ? [{ value, label: `${label} · ${documentCount}` }] : []
  })
  return (
    <Column gap="sm">
      <SearchInput
        label="Search titles and text"
        value={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <FilterChips
        label="Tag"
        options={options}
        value={filter.tag}
        onChange={(tag) => onChange({ ...filter, tag })}
      />
    </Column>
  )
}
