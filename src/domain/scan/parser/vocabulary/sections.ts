import { compileTerms, type ClassificationRules } from './term_pattern'

export type Section =
  'excluded' | 'due' | 'inClinic' | 'medications' | 'given' | 'history' | 'other'

const EXCLUDED = `
  declined items, declined services, declined vacc*, vaccines declined, services declined,
  items declined, but declined, declined recommend*, recommendations declined, not administered,
  stop taking, stop giving, to stop, stopped medic*, discontinued medic*, past medic*,
  previous medic*, inactive, allergies, tests, testing, laboratory, lab results, lab work,
  diagnostics, serology, titers, titres`

const DUE = `
  due, reminders?, upcoming, coming up, needed, next, future, recommend*, expirations,
  expiration dates, expiry dates, expires, through, thru, until, time for, to book, rappels,
  fallig*, nachste*, proxim*, prossim*, volgende`

const IN_CLINIC = `
  in hospital, in clinic, in house, medications administered, medications given,
  drugs administered, drugs used, ana?esthe*, peri operative`

const MEDICATIONS = `
  medications?, medicines?, meds, prescriptions?, prescribed, dispensed, pharmacy, rx, take home,
  go home, preventi?a?t?ives, medikament*, ordonnance, medicament*, medicatie, receta, terapia`

const GIVEN =
  'given, administered, performed, received, completed, done, provided, today*, this visit'

const HISTORY = 'history, records?, card, certificate, passport, log, impfpass, carnet, cartilla'

const OTHER = `
  vaccinations, vaccines, immuni?z?s?ations, impfungen, vacunas, vaccins, vaccinazioni,
  vaccinaties, notes, comments, assessment, findings, plan, vitals, charges, services,
  procedures, surgeries, treatments, follow up, instructions, information, details, summary,
  invoice, receipt, diagnosis, subjective, objective, parasite control, home care, trend`

export const SECTION_RULES: ClassificationRules<Section> = [
  ['excluded', compileTerms(EXCLUDED)],
  ['excluded', /^(?:past|previous|discontinued|stopped|declined)(?: prescriptions)?:?$/],
  ['due', compileTerms(DUE)],
  ['inClinic', compileTerms(IN_CLINIC)],
  ['medications', compileTerms(MEDICATIONS)],
  ['given', compileTerms(GIVEN)],
  ['history', compileTerms(HISTORY)],
  ['other', compileTerms(OTHER)],
]
