import * as yup from 'yup'
import { lineSchema } from '../../common/field_schemas'
import { medicationSchema, toMedicationDraft, type Frequency } from '../../medications/medication'
import { createVaccineSchema, toVaccineDraft } from '../../vaccines/vaccine'
import { getLeadTimes } from '../../vault/household'
import type { RecordDraft } from '../../vault/vault_record'
import { createVisitSchema, toVisitDraft } from '../../visits/visit'
import { createWeightSchema, toWeightDraft } from '../../weight/weight_entry'
import { formatWeight } from '../../weight/weight_units'
import type { FieldName } from './review_field'
import type { ItemKind, ReviewContext, ReviewItem } from './review_item'

const reminderSchema = yup.object({
  name: lineSchema.required('Enter what to remind you about.'),
  expiresOn: yup.string().required('Choose the due date.'),
})

/** The document's unit can differ from the device's, so a bare number would be ambiguous. */
const weightUnitSchema = yup.object({
  weight: yup.string().matches(/[a-z#]/i, {
    excludeEmptyString: true,
    message: 'Add the unit: kg, g, lb or oz.',
  }),
})

function getSchema(kind: ItemKind, { today, locale }: ReviewContext): yup.Schema {
  switch (kind) {
    case 'vaccine':
      return createVaccineSchema(today)
    case 'reminder':
      return reminderSchema
    case 'visit':
      return createVisitSchema(today, locale)
    case 'weight':
      return createWeightSchema(today, locale)
    case 'medication':
      return medicationSchema
  }
}

function getValues({ fields }: ReviewItem): Record<FieldName, string> {
  const entries = fields.map(({ name, value }) => [name, value])
  return Object.fromEntries(entries)
}

function findErrors(schema: yup.Schema, values: object): yup.ValidationError[] {
  try {
    schema.validateSync(values, { abortEarly: false })
    return []
  } catch (error) {
    if (error instanceof yup.ValidationError) return error.inner
    throw error
  }
}

/** Sets each field's `error` by the rules of the record's own form. */
export function validateItem(item: ReviewItem, context: ReviewContext): ReviewItem {
  const values = { ...getValues(item), unit: context.weightUnit }
  const errors = [weightUnitSchema, getSchema(item.kind, context)].flatMap((schema) =>
    findErrors(schema, values),
  )
  const fields = item.fields.map((field) => ({
    ...field,
    error: errors.find(({ path }) => path === field.name)?.message,
  }))
  return { ...item, fields }
}

/** `item` must be valid. */
export function toItemDraft(
  item: ReviewItem,
  { petId, sourceDocId }: { petId: string; sourceDocId: string },
  { index, locale, weightUnit }: ReviewContext,
): RecordDraft {
  const values = getValues(item)
  switch (item.kind) {
    case 'vaccine':
      return toVaccineDraft({ ...values, vetId: '', sourceDocId }, petId)
    case 'reminder':
      return {
        type: 'customReminder',
        petId,
        title: values.name.trim(),
        dueOn: values.expiresOn,
        leadDays: getLeadTimes(index).vaccine,
      }
    case 'visit': {
      const { currency, isExam } = item
      return toVisitDraft({ ...values, currency, isExam, vetId: '', notes: '' }, petId, locale)
    }
    case 'weight': {
      const { parsedGrams } = item
      const draft = toWeightDraft({ ...values, unit: weightUnit }, petId, locale)
      // The text is rounded, so parsing it would change a weight that the user did not edit.
      const isUnchanged =
        parsedGrams !== null && values.weight === formatWeight(parsedGrams, weightUnit, locale)
      return isUnchanged ? { ...draft, grams: parsedGrams } : draft
    }
    case 'medication': {
      const frequency = values.frequency as Frequency
      return toMedicationDraft({ ...values, frequency, active: true }, petId)
    }
  }
}
