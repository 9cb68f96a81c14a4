import { normalizeText } from '../common/text'
import type { GeneratedInsight, Insight } from './insight'
import type { IndexedPayload, InsightsPayload } from './payload/insights_payload'
import {
  CONDITION_PATTERN,
  DIAGNOSIS_PATTERN,
  DOSE_ADVICE_PATTERN,
  ENGLISH_PATTERN,
  IMPERATIVE_PATTERN,
  LINK_PATTERN,
} from './reply_vocabulary'

export const MAX_MODEL_INSIGHTS = 3
const MAX_TEXT_LENGTH = 300
const FORBIDDEN_PATTERNS = [
  DIAGNOSIS_PATTERN,
  DOSE_ADVICE_PATTERN,
  IMPERATIVE_PATTERN,
  LINK_PATTERN,
]

/** Keeps the insights that cite a real record and neither diagnose nor advise a dose. */
export function validateReply(
  reply: readonly GeneratedInsight[],
  { payload, recordIds }: IndexedPayload,
): Pick<Insight, 'text' | 'basis'>[] {
  return reply
    .filter(({ text, basis }) => isObservation(normalizeText(text), getCitedText(payload, basis)))
    .map(({ text, basis }) => ({
      text: text.replace(/\s+/g, ' ').trim(),
      basis: [...new Set(basis)].flatMap((index) => recordIds[index] ?? []),
    }))
    .filter(({ basis }) => basis.length > 0)
    .slice(0, MAX_MODEL_INSIGHTS)
}

function isObservation(text: string, citedText: string): boolean {
  const citedConditions = findConditions(citedText)
  return (
    text.length <= MAX_TEXT_LENGTH &&
    ENGLISH_PATTERN.test(text) &&
    !FORBIDDEN_PATTERNS.some((pattern) => pattern.test(text)) &&
    // Repeating the owner's own words, such as "ear infection", is not a diagnosis.
    findConditions(text).every((condition) => citedConditions.includes(condition))
  )
}

/** Returns each condition that `text` names, without a plural ending. */
function findConditions(text: string): string[] {
  const conditions = text.match(new RegExp(CONDITION_PATTERN, 'g')) ?? []
  return conditions.map((condition) => condition.replace(/(ies|y|s)$/, ''))
}

function getCitedText(
  { vaccines, medications, visits }: InsightsPayload,
  basis: readonly number[],
): string {
  const texts = [...vaccines, ...medications, ...visits]
    .filter(({ index }) => basis.includes(index))
    .map((record) => ('name' in record ? record.name : record.reason))
  return normalizeText(texts.join(' '))
}
