import { formatCount } from '../../common/text'
import type { DocumentDetails } from '../../documents/document'
import type { Review } from './review'
import { isUnresolved, type FieldName } from './review_field'
import { findField, type ItemKind, type ReviewItem } from './review_item'

/** "2 vaccines found", or "5 records found" when they are of several kinds. */
export function describeFindings({ items }: Review): string {
  const [firstItem] = items
  if (!firstItem) return 'No records found'
  const isOneKind = items.every(({ kind }) => kind === firstItem.kind)
  return `${formatCount(items.length, isOneKind ? firstItem.kind : 'record')} found`
}

/** Returns the title and tag of the scanned document. The title uses no unchecked value. */
export function getDocumentDetails({ items }: Review): DocumentDetails {
  const getItems = (kind: ItemKind): ReviewItem[] => items.filter((item) => item.kind === kind)

  if (getItems('visit').length > 0) {
    return { title: findSoleValue(getItems('visit'), 'reason') ?? 'Vet visit', tag: 'vetRecord' }
  }
  if (getItems('vaccine').length > 0) {
    const name = findSoleValue(getItems('vaccine'), 'name') ?? 'Vaccination'
    return { title: `${name} certificate`, tag: 'vaccineCert' }
  }
  if (getItems('medication').length > 0) {
    const name = findSoleValue(getItems('medication'), 'name')
    return { title: name ? `${name} prescription` : 'Prescription', tag: 'vetRecord' }
  }
  return { title: 'Scanned document', tag: items.length > 0 ? 'vetRecord' : 'other' }
}

/** Returns the resolved value of the field `name`, provided that `items` has exactly one item. */
function findSoleValue(items: readonly ReviewItem[], name: FieldName): string | undefined {
  const [item] = items
  if (!item || items.length > 1) return undefined
  const field = findField(item, name)
  return field && !isUnresolved(field) ? field.value.trim() : undefined
}
