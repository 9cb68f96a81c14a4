import { DATE_PATTERN } from '../values/value_patterns'
import { DOSE_DATE_TERMS, VISIT_DATE_TERMS } from './date_labels'
import { ANY_FREQUENCY, DIRECTION_VERB, TAKE_HOME } from './directions'
import { LISTED_DRUG_NAME } from './drugs'
import { LOT_LABEL, PATIENT_LABEL, WEIGHT_LABEL } from './field_labels'
import { compileTerms, removeMatches, unionPatterns } from './term_pattern'
import { MANUFACTURER, NAME_QUALIFIER, VACCINE_TERM } from './vaccines'

const NEUTRAL_WORDING = unionPatterns(
  DATE_PATTERN,
  /\bdr\W{1,2}(?:[a-z]\. )?[a-z]+/,
  compileTerms(`
    the, this, these, and, for, with, was, were, are, has, had, have, she, his, her, following,
    below, shown, please, today*, current*, number, yyyy, der, vom, del, des, van`),
)

export const DOSE_WORDING = [
  VACCINE_TERM,
  NAME_QUALIFIER,
  MANUFACTURER,
  LOT_LABEL,
  PATIENT_LABEL,
  compileTerms(
    DOSE_DATE_TERMS,
    `annual, years?, yrs?, months?, adult, core, series, combination, disease, against, product,
    name, type, certifica*, information, record, valid, good, sub q, subcut*, left, right, fore,
    front, hind, rear, leg, shoulder, injection, protected, services, soon, again, dosis,
    on or before, must be re vacc*`,
  ),
]

export const PRESCRIPTION_WORDING = [
  LISTED_DRUG_NAME,
  ANY_FREQUENCY,
  DIRECTION_VERB,
  TAKE_HOME,
  compileTerms(`
    medications?, medicines?, drug, home, active, next, due, qty, quantity, mcg, units?, one, two,
    half, mouth, oral*, food, meals?, days, weeks, into, each, both, left, right, ears?, eyes?,
    skin, pain, itch*`),
]

export const WEIGHT_WORDING = [
  WEIGHT_LABEL,
  PATIENT_LABEL,
  compileTerms('body, now, vitals, kgs?, lbs?, ibs?, pounds, grams'),
]

export const VISIT_DATE_WORDING = [compileTerms(VISIT_DATE_TERMS, 'time, tax, summary')]

/** Apart from "n/a" and "no", shorter runs of letters are initials, units, codes or OCR noise. */
const WORD = /\b(?:[a-z]{3,}|[a-z]\/[a-z])\b|[|:-] no(?: \||$)/
/** Longer text is a paragraph, which is slow to search and has other words. */
const MAX_TEXT_LENGTH = 200

/**
 * Whether `wording` accounts for every word of `foldedText`. Any other word can change the meaning
 * of a value, as "ideal" does for a weight, and no list of such words is complete.
 */
export function hasOnlyWording(foldedText: string, wording: readonly RegExp[]): boolean {
  if (foldedText.length > MAX_TEXT_LENGTH) return false
  return !WORD.test([...wording, NEUTRAL_WORDING].reduce(removeMatches, foldedText))
}
