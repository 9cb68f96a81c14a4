import type { RecordDraft } from '../../vault/vault_record'
import type { ParsedScan } from '../parsed_scan'
import { getItemContents, toDoseContent } from './item_contents'
import { toItemDraft, validateItem } from './item_forms'
import { isUnresolved, type FieldName, type ReviewField } from './review_field'
import type { ReviewContext, ReviewItem } from './review_item'
import { findStoredMatch } from './stored_matches'

/** The immutable state of the Review screen. */
export interface Review {
  petId?: string
  items: readonly ReviewItem[]
}

export function createReview(scan: ParsedScan, context: ReviewContext): Review {
  const items = getItemContents(scan, context).map((content, id) =>
    validateItem({ ...content, id, isIncluded: true }, context),
  )
  return scan.pet.status === 'matched' ? selectPet({ items }, scan.pet.petId, context) : { items }
}

/** Excludes the duplicates of `petId`, and includes those of the previous pet again. */
export function selectPet(review: Review, petId: string, context: ReviewContext): Review {
  const items = review.items.map((item) => {
    const wasDuplicate = findStoredMatch(item, review.petId, context) === 'duplicate'
    const isDuplicate = findStoredMatch(item, petId, context) === 'duplicate'
    return isDuplicate === wasDuplicate ? item : { ...item, isIncluded: !isDuplicate }
  })
  return { petId, items }
}

export function replaceItem(review: Review, newItem: ReviewItem): Review {
  return { ...review, items: review.items.map((item) => (item.id === newItem.id ? newItem : item)) }
}

/** Records that the user confirmed, changed or cleared one field. It affects no other answer. */
export function answerField(
  item: ReviewItem,
  name: FieldName,
  value: string,
  context: ReviewContext,
): ReviewItem {
  const fields = item.fields.map((field) =>
    field.name === name ? { ...field, value, isAnswered: true } : field,
  )
  return validateItem({ ...item, fields }, context)
}

export function convertToDose(reminder: ReviewItem, context: ReviewContext): ReviewItem {
  return validateItem({ ...reminder, ...toDoseContent(reminder) }, context)
}

export function getIncludedItems({ items }: Review): ReviewItem[] {
  return items.filter(({ isIncluded }) => isIncluded)
}

/** Returns the fields that block saving, in screen order. */
export function getUnresolvedFields(review: Review): ReviewField[] {
  return getIncludedItems(review).flatMap(({ fields }) => fields.filter(isUnresolved))
}

/** Throws while any field is unresolved, so that no caller can save an unchecked value. */
export function toRecordDrafts(
  review: Required<Review>,
  sourceDocId: string,
  context: ReviewContext,
): RecordDraft[] {
  const unresolvedNames = getUnresolvedFields(review).map(({ name }) => name)
  if (unresolvedNames.length > 0) {
    throw new Error(`review has unresolved fields: ${unresolvedNames.join(', ')}`)
  }
  return getIncludedItems(review).map((item) =>
    toItemDraft(item, { petId: review.petId, sourceDocId }, context),
  )
}
