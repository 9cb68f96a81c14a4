import { normalizeText } from '../common/text'
import type { GeneratedInsight, Insight } from './insight'
import type { IndexedPayload, InsightsPayload } from './payload/insights_payload'

export const MAX_MODEL_INSIGHTS = 3
const MAX_TEXT_LENGTH = 300

/** Returns a pattern that matches any of `sources` as whole words. */
function createWordPattern(...sources: string[]): RegExp {
  return new RegExp(`\\b(?:${sources.join('|')})\\b`)
}

const CONDITION_PATTERN = createWordPattern(
  '\\w+(?:itis|osis|iasis|emia|pathy|plasia|oma)|hyper\\w+|hypo\\w+|\\w+worms?|worms',
  'disease|disorder|syndrome|failure|deficiency|infect\\w+|virus|parasites?|mites|mange',
  'allerg\\w+|anxiety|arthritic|asthma|atopy|cancer|dementia|diabet\\w+|epilep\\w+|tumou?rs?',
  'obes\\w+|overweight|underweight|ckd|ibd|uti|fip|fiv|cushing\\w*|addison\\w*|stasis',
  'kidneys?|renal|liver|thyroid|heart|cardiac',
)

const DIAGNOSIS_PATTERN = createWordPattern(
  'diagnos\\w+|suffer\\w*|suspect\\w*|suggest\\w*|indicat\\w+|likely|probabl\\w+|possibl\\w+',
  '(?:signs?|symptoms?|typical|risk|because|result) of|consistent with|points? to|due to',
  'caus(?:e[sd]?|ing)|side effects?|chronic|underlying',
  '(?:may|might|could|must) (?:have|mean|signal|reflect|explain|be(?! worth))',
  `(?:has|is|developed|developing) (?!had |been )(?:an? )?(?:\\w+ )?${CONDITION_PATTERN.source}`,
)

const DOSE_ADVICE_PATTERN = createWordPattern(
  '\\d*(?:mg|mcg|μg|ml|cc|iu)|milligrams?|millilit\\w+|dosage|dosing',
  '(?:\\d+|a|one|two|three|four|half) (?:tablet|pill|capsule|chew|unit|teaspoon)s?|\\d+ drops',
  '(?:higher|lower|larger|smaller|double|extra|half|the|its|his|her|their) dose',
  '(?:once|twice|times) (?:a day|per day|daily)|every \\d+ hours',
  'give|giving|administer|should|recommend\\w*|advis\\w+|consider|try|needs?',
  'discontinue|halve|reduce|skip|stop|taper',
)
const IMPERATIVE_PATTERN =
  /(?:^|[.,;:!] |\b(?:please|so|to|could) )(?:add|adjust|continue|decrease|double|increase|keep|lower|raise|start|switch|use)\b/

const LINK_PATTERN = /https?:|www\./
/** The patterns above read only English, so a reply in another language cannot be checked. */
const ENGLISH_PATTERN = createWordPattern(
  'the|and|of|for|from|to|is|are|were|has|have|since|your|weight|visits?|times|twice',
)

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
  const forbiddenPatterns = [
    DIAGNOSIS_PATTERN,
    DOSE_ADVICE_PATTERN,
    IMPERATIVE_PATTERN,
    LINK_PATTERN,
  ]
  const conditions = text.match(new RegExp(CONDITION_PATTERN, 'g')) ?? []
  return (
    text.length <= MAX_TEXT_LENGTH &&
    ENGLISH_PATTERN.test(text) &&
    !forbiddenPatterns.some((pattern) => pattern.test(text)) &&
    // Repeating the owner's own words, such as "ear infection", is not a diagnosis.
    conditions.every((condition) => citedText.includes(condition.replace(/s$/, '')))
  )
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
