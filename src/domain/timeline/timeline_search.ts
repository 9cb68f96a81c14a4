import { memoizeByReference } from '../common/memoize'
import { createSearchPredicate, normalizeText } from '../common/text'
import type { Vet } from '../contacts/vet'
import { describeDocument } from '../documents/document'
import { describeDosage } from '../medications/medication'
import type { TimelineEntry, TimelineRecord } from './timeline'

export interface TimelineFilter {
  type: TimelineRecord['type'] | 'all'
  query: string
}

/** Keeps the entries of `type` whose record, or its vet, contains every word of `query`. */
export function filterTimeline(
  entries: readonly TimelineEntry[],
  { type, query }: TimelineFilter,
  vets: readonly Vet[],
): readonly TimelineEntry[] {
  const typedEntries =
    type === 'all' ? entries : entries.filter(({ record }) => record.type === type)
  if (query.trim() === '') return typedEntries

  const matchesQuery = createSearchPredicate(query)
  const vetTextById = new Map<string | undefined, string>(
    vets.map((vet) => [vet.id, normalizeText([vet.name, vet.clinic].join(' '))]),
  )
  return typedEntries.filter(({ record }) => {
    const vetText = 'vetId' in record ? vetTextById.get(record.vetId) : undefined
    return matchesQuery(`${getSearchText(record)} ${vetText ?? ''}`)
  })
}

const getSearchText = memoizeByReference((record: TimelineRecord) =>
  normalizeText(getSearchFields(record).join(' ')),
)

function getSearchFields(record: TimelineRecord): (string | undefined)[] {
  switch (record.type) {
    case 'vaccine':
      return ['vaccine', record.name, record.lotNo]
    case 'visit':
      return ['visit', record.reason, record.notes]
    case 'medication':
      return ['medication', record.name, describeDosage(record), record.instructions]
    case 'weight':
      return ['weight']
    case 'document':
      return ['document', record.title, describeDocument(record)]
  }
}
