import type { CalendarDate } from '../calendar/calendar_date'
import type { Frequency } from '../medications/medication'
import type { Species } from '../pets/pet'
import type { OcrBox, OcrPage } from './ocr_line'

/** The fields of a `Pet` that the parser matches on. */
export interface ScanPet {
  id: string
  name: string
  species: Species
  microchipNo?: string | null
}

export interface ScanInput {
  /** The pages of one document, in order. */
  pages: readonly OcrPage[]
  pets: readonly ScanPet[]
  today: CalendarDate
  /** BCP 47 tag. It orders the readings of an ambiguous date, and never settles one. */
  locale: string
}

export type FlagReason =
  /** The document does not settle whether day or month comes first. See `readings`. */
  | 'ambiguousDate'
  /** The OCR confidence is low, or the text needed a correction. */
  | 'unclearText'
  /** The text is legible, but no clear label says that it is this field. */
  | 'uncertainLabel'
  /** The value breaks a rule, such as a dose in the future or an expiry before its dose. */
  | 'implausibleValue'
  /** The document prints another value for the same field. */
  | 'conflictingValues'

export interface FieldSource {
  /** Index into `ScanInput.pages`. */
  pageIndex: number
  /** The box of the OCR line that holds the value, in that page's image. */
  box: OcrBox
}

/**
 * A field that is not printed has a null `value` and `source`, and is not flagged. One that is
 * printed but could not be read has a null `value`, a `source` and a flag.
 */
export interface ParsedField<Value> {
  value: Value | null
  /** Whether the user must check the value. True exactly when `flagReason` is set. */
  flagged: boolean
  flagReason: FlagReason | null
  source: FieldSource | null
  /** Set exactly when `flagReason` is `ambiguousDate`: `value`, then the other reading. */
  readings?: readonly [Value, Value]
}

/** One dose. A due-only row, such as a reminder, has a null `givenOn.value`. */
export interface ParsedVaccine {
  name: ParsedField<string>
  givenOn: ParsedField<CalendarDate>
  /** A printed due date: never a lot's expiry, and never derived from an interval. */
  expiresOn: ParsedField<CalendarDate>
  lotNo: ParsedField<string>
}

export interface ParsedVisit {
  date: ParsedField<CalendarDate>
  reason: ParsedField<string>
  /** The total including tax. */
  costCents: ParsedField<number>
  /** ISO 4217 code. Null when the document prints none, or only a shared sign such as `$`. */
  currency: string | null
}

export interface ParsedWeight {
  grams: ParsedField<number>
  /** The date printed with the weight, or else the date of the visit. */
  date: ParsedField<CalendarDate>
}

export interface ParsedMedication {
  name: ParsedField<string>
  dose: ParsedField<string>
  frequency: ParsedField<Frequency>
  instructions: ParsedField<string>
  startOn: ParsedField<CalendarDate>
  refillOn: ParsedField<CalendarDate>
}

export type PetEvidence = 'name' | 'microchip' | 'nameAndMicrochip'

/** Only `matched` preselects a pet. In every other case the user picks. */
export type PetMatch =
  | { status: 'matched'; petId: string; evidence: PetEvidence }
  /** The patient's name is one pet's and the microchip number is another's. */
  | { status: 'conflict'; namePetId: string; microchipPetId: string }
  /** The document fits each of `petIds`, or fits one too weakly to preselect it. */
  | { status: 'uncertain'; petIds: readonly string[] }
  | { status: 'unmatched' }

export interface ParsedScan {
  /** False when no page holds legible text. A readable document may still hold no record. */
  readable: boolean
  pet: PetMatch
  vaccines: readonly ParsedVaccine[]
  visit: ParsedVisit | null
  weight: ParsedWeight | null
  medications: readonly ParsedMedication[]
}
