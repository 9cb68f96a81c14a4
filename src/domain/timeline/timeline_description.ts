import { formatDate } from '../calendar/date_format'
import type { DisplayContext } from '../common/display_context'
import { describeDocument } from '../documents/document'
import { describeDosage } from '../medications/medication'
import type { VaultIndex } from '../vault/vault_index'
import { describeVisit } from '../visits/visit_summary'
import { describeWeightChange } from '../weight/weight_change'
import { formatWeight } from '../weight/weight_units'
import type { TimelineEntry } from './timeline'

export interface EntryDescription {
  title: string
  subtitle: string
}

export function describeTimelineEntry(
  { record, isEnd, previousGrams }: TimelineEntry,
  index: VaultIndex,
  { today, locale, weightUnit }: DisplayContext,
): EntryDescription {
  switch (record.type) {
    case 'vaccine':
      return {
        title: record.name,
        subtitle: record.expiresOn
          ? `Valid until ${formatDate(record.expiresOn, locale)}`
          : 'No expiry recorded',
      }
    case 'visit':
      return { title: record.reason, subtitle: describeVisit(record, index, locale) }
    case 'medication': {
      const startVerb = record.startOn > today ? 'Starts' : 'Started'
      return {
        title: `${isEnd ? 'Finished' : startVerb} ${record.name}`,
        subtitle: describeDosage(record),
      }
    }
    case 'weight':
      return {
        title: formatWeight(record.grams, weightUnit, locale),
        subtitle: previousGrams
          ? describeWeightChange(previousGrams, record.grams, weightUnit, locale)
          : 'First weight',
      }
    case 'document':
      return { title: record.title, subtitle: describeDocument(record) }
  }
}
