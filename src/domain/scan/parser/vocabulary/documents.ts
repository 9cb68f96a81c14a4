import type { Species } from '../../../pets/pet'
import { compileTerms, type ClassificationRules } from './term_pattern'

const DOG =
  'dog, canine, k9, puppy, bitch, hund, hundin, chien, chienne, perro, canin?a?o?, hond, cane'
const CAT = 'cat, feline, kitten, dsh, dlh, katze, kater, chat, gato, felin?a?o?, kat, gatto'
const RABBIT = 'rabbit, bunny, lagomorph, lapine?, kaninchen, conejo, konijn, coniglio'
const BIRD = 'bird, avian, parrot, budgie, cockatiel'
const REPTILE = 'reptile, lizard, gecko, snake, tortoise, turtle'

export const SPECIES_RULES: ClassificationRules<Species> = [
  ['dog', compileTerms(DOG)],
  ['cat', compileTerms(CAT)],
  ['rabbit', compileTerms(RABBIT)],
  ['bird', compileTerms(BIRD)],
  ['reptile', compileTerms(REPTILE)],
]

const SIGNALMENT_TERMS = `
  ${DOG}, ${CAT}, ${RABBIT}, ${BIRD}, ${REPTILE}, ferret, guinea pig, spayed, neutered, desexed,
  shorthair, longhair, terrier, retriever, labrador, spaniel, collie, shepherd, beagle, poodle,
  bulldog, dachshund, siamese, lop`

/** Describes an animal: its species, breed or neuter status. */
export const SIGNALMENT = compileTerms(SIGNALMENT_TERMS)

const PRACTICE_TERMS = `
  vets?, veterin*, dvm, vmd, mrcvs, bvsc, bvms, mvb, animal hospital, animal clinic,
  animal medical, animal emergency, pet hospital, pet clinic, cat clinic, cat hospital,
  vaccine clinic, spay, tierarzt*, tierklinik, kleintier*, dierenarts*, dierenkliniek, weteryn*`

export const PRACTICE_NAME = compileTerms(PRACTICE_TERMS, 'clini*, hospital, surgery, practice')

/** Separates an animal's paperwork from a person's prescription or a garage's invoice. */
export const ANIMAL_WORD = compileTerms(
  PRACTICE_TERMS,
  SIGNALMENT_TERMS,
  `animals?, pets?, dogs, cats, species, breed, microchip, transponder, kennels?, cattery,
  humane, r?spca, rabies, distemper, parvo*, bordetella, lepto*, dhpp?i?, da2pp, dapp, fvrcp,
  felv, myxo*, heartworm, tollwut*, tierart`,
)

/** A document about one animal has one of these fields. A leaflet has none. */
export const PATIENT_DETAIL = compileTerms(
  'patient, name, species, breed, owner, client, microchip, transponder, rx, batch, lot',
)

const SUMMARY_TERMS = `
  visit summary, visit report, summary of visit, discharge summary, discharge instructions,
  discharge notes?, discharge sheet, discharge report, surgery discharge, consultation report,
  consultation summary`

export const SUMMARY_TITLE = compileTerms(SUMMARY_TERMS)

export const VISIT_DOCUMENT = compileTerms(
  SUMMARY_TERMS,
  `invoice, receipt, discharged, soap, reason for visit, presenting complaint, chief complaint,
  post operative, surgery report, dental report, aftercare, rechnung, quittung, facture, factura,
  factuur, fattura, fatura, recibo, ricevuta, visit record, visit notes?, appointment summary,
  consultation notes?, consultation record, exam* report, exam* summary, report card,
  go home instructions`,
)

/** A record of many visits. */
export const HISTORY_TITLE = compileTerms(`
  medical history, clinical history, patient history, vaccination history, prescription history,
  visit history, account history, purchase history, transaction history, chart`)

/** These print the date of an examination without being its summary. */
export const RECORD_TITLE = compileTerms('certifica*, passport, vaccination record, reminder')

/** The title of a document that prices work which has not been done. */
export const ESTIMATE_TITLE = compileTerms(`
  estimate, quote, quotation, treatment plan, pro forma, kostenvoranschlag, devis, presupuesto,
  preventivo, offerte`)

/** Documents that have a date and a total, and may not record a visit to a vet. */
export const NON_VISIT_DOCUMENT = compileTerms(`
  statement, licen?s?c?e fee, licen?s?c?ing, dog licen*, pet licen*, registration fee, adoption,
  premium, claim, boarding, grooming, day care, pharmacy, shipping, packing slip, order,
  membership, reservation, booking, credit memo, credit note, refund, voided, gutschrift, avoir`)

export const CLINICAL_SERVICE = compileTerms(`
  exam*, consult*, check up, health check, office visit, office call, recheck, dental,
  surgery fee, spay, neuter, castrat*, emergency fee, untersuchung, allgemeine untersuchung,
  visita`)

export const REASON_LABEL = compileTerms(`
  reason for visit, reason for consultation, reason for appointment, visit reason, reason,
  presenting complaint, presenting problem, chief complaint, complaint, presented for, seen for,
  visit type, appointment type, procedure, diagnosis, vorstellungsgrund, motif, motivo, reden`)
