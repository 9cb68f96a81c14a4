import { memoizeByReference } from '../../common/memoize'
import { normalizeText } from '../../common/text'
import type { Visit } from '../../visits/visit'

/** Groups the wordings of a common complaint. Each key completes "seen for". */
const TOPIC_PATTERNS: Record<string, RegExp> = {
  'ear trouble': /\b(ears?\b|earache|otitis|head shak)/,
  'eye trouble': /\b(eye|conjunctiv)/,
  'urinary trouble': /\b(urin|utis?\b|bladder|cystitis|pee(ing)?\b)/,
  'stomach trouble': /\b(vomit|diarrh|stomach|tummy|gastr|(threw|throwing) up|loose stool)/,
  'skin trouble': /\b(skin\b|itch|rash|dermat|hot ?spot|scratching)/,
  limping: /\b(limp|lame)/,
  'coughing or sneezing': /\b(cough|sneez|wheez)/,
  'dental trouble': /\b(dental|tooth|teeth|gums?\b|gingiv)/,
}

/** Planned care, even when it names a topic, as "kennel cough vaccine" and "ear recheck" do. */
const PLANNED_CARE_PATTERN =
  /\b(vacc|vax|booster|shots?\b|jabs?\b|injection|re-?check|follow[ -]?up|clean|groom|trim|clip|spay|neuter|microchip|refill|deworm|worming|stitches|suture|physio|therapy)/
/** Planned care, unless the reason also names a topic. */
const EXAM_PATTERN =
  /\b(annual|yearly|routine|wellness|exam|check|physical|blood ?(work|test|panel)|weigh[ -]?in)/
const FILLER_WORDS = new Set('a again an and another for in left mild of on right the'.split(' '))

/** Returns a key that visits for the same complaint share, or undefined for planned care. */
export const findVisitTopic = memoizeByReference(({ reason }: Visit): string | undefined => {
  const text = normalizeText(reason)
  if (PLANNED_CARE_PATTERN.test(text)) return undefined
  const topic = Object.keys(TOPIC_PATTERNS).find((key) => TOPIC_PATTERNS[key]?.test(text))
  if (topic || EXAM_PATTERN.test(text)) return topic

  const words = text
    .split(/[\s.,;:!?()/-]+/)
    .filter((word) => word && !FILLER_WORDS.has(word))
    .map((word) => word.replace(/s$/, ''))
  return words.sort().join(' ') || undefined
})

export function isCommonComplaint(topic: string): boolean {
  return Object.keys(TOPIC_PATTERNS).includes(topic)
}

/** Quotes the owner's latest wording, unless the `visits` word a common complaint differently. */
export function getTopicLabel(topic: string, visits: readonly Visit[]): string {
  const wordingCount = new Set(visits.map(({ reason }) => normalizeText(reason))).size
  if (wordingCount > 1 && isCommonComplaint(topic)) return topic
  return `“${visits[visits.length - 1]?.reason}”`
}
