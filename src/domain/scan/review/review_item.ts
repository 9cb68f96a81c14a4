import type { DisplayContext } from '../../common/display_context'
import type { VaultIndex } from '../../vault/vault_index'
import type { FieldName, ReviewField } from './review_field'

export interface ReviewContext extends DisplayContext {
  index: VaultIndex
  /** The device's currency, for a visit whose document names none. */
  currencyCode: string
}

/** A `reminder` is a due-only row: it has the fields `name` and `expiresOn`. */
export type ItemContent = { fields: readonly ReviewField[] } & (
  | { kind: 'vaccine' | 'reminder' | 'medication' }
  | { kind: 'visit'; currency: string; isExam: boolean }
  | { kind: 'weight'; parsedGrams: number | null }
)

/** One record that the scan proposes. */
export type ReviewItem = ItemContent & { id: number; isIncluded: boolean }
export type ItemKind = ReviewItem['kind']

export function findField(item: ItemContent, name: FieldName): ReviewField | undefined {
  return item.fields.find((field) => field.name === name)
}

export function getValue(item: ItemContent, name: FieldName): string {
  return findField(item, name)?.value ?? ''
}
