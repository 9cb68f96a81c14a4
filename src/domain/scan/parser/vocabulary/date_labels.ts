import { compileTerms, concatPatterns, type ClassificationRules } from './term_pattern'

export type DateRole =
  | 'given'
  | 'due'
  /** "Expires" alone, which is printed for both a dose and its vial. */
  | 'expiry'
  | 'visit'
  | 'invoice'
  | 'start'
  | 'refill'
  | 'birth'
  /** The date of the paper itself: printed, issued or signed. */
  | 'issue'
  /** A known kind of date that no record stores. */
  | 'unused'
  /** A label such as "Date", which leaves the role to the context. */
  | 'generic'
  /** Only the order and the value of the dates can tell the role. */
  | 'unlabelled'

const BIRTH = `
  born, birth*, d o b, b day, whelp*, hatch*, geb, geboren, geburt*, geboorte*, naissance,
  nee? le, nacimiento, nascita, nascimento, urodzenia, fodd`

const UNUSED = `
  valid from, valid as of, effective, gultig ab, a partir, valid* desde, valid* dal,
  geldig vanaf, lot exp*, use by, use before, best before, discard*, do not use, beyond use,
  shelf life, manufactured, manufacture, mfg date, mfd, verw* bis, haltbar*, peremption, cad,
  caducidad, payment, pay by, payable, balance, terms, zahlbar, echeance, vervaldatum,
  appointment on, next appointment, next appt, re check, follow up, sutures?, intake, adopted,
  adoption, implant*, inserted, microchipped, transponder, tattoo, check in, check out, arrival,
  drop off, pick up, travel*, sampl*, collected, collection, drawn, since, policy, rev, revised,
  end date, ends, ended, discontinued, stop date, stopped, spay date, neuter date, desexed on,
  departure, registered, registration`

const ISSUE = `
  print*, generated, created, issued?, signed, signature, as of, as at, report date,
  statement date, certificate date, updated, exported, sent, ausgestellt, ausstellung*, gedruckt,
  fait a, fait le, emision, expedicion, rilascio`

const DUE_TERMS = `
  due, due date, date due, next due, overdue, next, re vacc*, re vax, re immuni*, renew*,
  remind*, until, till, thru, through, valid to, valid up to, validity, good to, booster by,
  booster required, booster needed, repeat, return, needs?, upcoming, scheduled, laps*, runs out,
  no later than, gultig bis, fallig*, nachste*, wiederhol*, auffrisch*, nachimpf*, rappel*,
  prochain*, jusqu*, proxim*, hasta, revacun*, revacin*, valid* ate, prossim*, richiamo, fino al,
  geldig tot, volgende, herhal*, wazne do, nastepn*, nasta, giltig till, to do, come back`

const EXPIRY = 'exp, exp date, expir*, expn, ablauf*, verfall*, vence, vencimiento, scad*, validade'

const GIVEN_TERMS = `
  given, date given, last given, gave, administered, administration, admin, vaccinated,
  immuni?z?s?ed, inoculated, injected, received, done, performed, completed, applied, boosted,
  last, most recent, geimpft, impfdatum, verabreicht, vaccinee? le, administre*, vacunad*,
  aplica*, vaccinat?o, somministra*, gevaccineerd, vaccinatiedatum, entdatum, toegediend`

export const VACCINATION_TERMS = `
  vacc*, vax, vacs?, immuni*, inoculation*, shots?, jabs?, boosters?, impf*, vacun*, vacin*,
  inenting*, enting*, szczepi*`

const DOSE_NUMBER =
  'first, second, third, 1st, ist, 2nd, 3rd, 4th, dose, primary, initial, w?ks, weeks'

const REFILL = `
  refills?, re order*, order more, order again, next fill, next supply, next dispens*,
  next ship*, next deliver*, next order, next auto ship*, repeat prescription, repeat rx,
  next repeat, be refilled, resupply, herhaalrecept, renouvel*, folgerezept`

const START = `
  filled, fill date, dispensed, disp, prescribed, start*, begin*, written, rx date, shipped`

const VISIT = `
  visit*, service, dos, consult*, exam*, seen, saw, bringing, brought, came in, attended,
  presented, admitted, admission, discharge*, encounter, appointment, appt, surgery date,
  procedure date, date of surgery, date of procedure, treatment date, date of treatment,
  behandlung*, behandeldatum`

const INVOICE = `
  invoice*, inv, receipt, transaction, bill date, billing date, sale, tax point, order date,
  purchase*, rechnung*, factu*, fattura, fatura`

const DATE = 'dates?, dated, datum, fecha, data, dato'

const PRODUCT = `
  lot, batch, serial, ser, vial, product, drug, rx, prescription, script, refills?, tag, licen*,
  permit, card, plan, estimate, quote, offer, coupon, invoice, charge, lote, lotto`

export const DOSE_DATE_TERMS = [
  DUE_TERMS,
  EXPIRY,
  GIVEN_TERMS,
  VACCINATION_TERMS,
  DOSE_NUMBER,
  DATE,
].join()
export const VISIT_DATE_TERMS = [VISIT, INVOICE, DATE].join()
export const DATE_LABEL_TERMS = [
  BIRTH,
  UNUSED,
  ISSUE,
  REFILL,
  START,
  DOSE_DATE_TERMS,
  VISIT,
  INVOICE,
].join()

export const GIVEN_WORD = compileTerms(GIVEN_TERMS)
export const DUE_WORD = compileTerms(DUE_TERMS)

/** Matches a term of `firstTerms` followed by one of `secondTerms`, at most two words later. */
function compileSequence(firstTerms: string, secondTerms: string): RegExp {
  const gap = /\W{1,4}(?:\w{1,12}\W{1,4}){0,2}/
  return concatPatterns(compileTerms(firstTerms), gap, compileTerms(secondTerms))
}

export const DATE_ROLE_RULES: ClassificationRules<DateRole> = [
  ['birth', compileTerms(BIRTH)],
  ['unused', compileSequence(PRODUCT, `${EXPIRY}, until, thru, through, before, valid, renew*`)],
  ['unused', compileSequence('last, previous, prior', `${VISIT}, weigh*`)],
  ['start', compileSequence('last, previous, original', `${REFILL}, refilled, fill*, dispensed`)],
  ['unused', compileTerms(UNUSED)],
  ['refill', compileTerms(REFILL)],
  ['unused', /(?:^|\n)from:?$/],
  ['due', /(?:^ ?|\n)to:? ?$/],
  ['due', DUE_WORD],
  ['due', compileSequence('immunity, vaccination, immuni?z?s?ation, protection, cover', EXPIRY)],
  ['expiry', compileTerms(EXPIRY)],
  ['start', compileTerms(START)],
  ['given', GIVEN_WORD],
  ['issue', compileTerms(ISSUE)],
  ['given', compileSequence('previous, prior', VACCINATION_TERMS)],
  ['unlabelled', compileTerms('booster date, date of booster')],
  ['given', compileSequence(`${VACCINATION_TERMS}, dose, injection`, DATE)],
  ['given', compileSequence(DATE, `${VACCINATION_TERMS}, dose, injection`)],
  ['visit', compileTerms(VISIT)],
  ['invoice', compileTerms(INVOICE)],
  ['given', compileTerms(DOSE_NUMBER)],
  ['generic', compileTerms(DATE)],
]

/** Words that cast doubt on a role, when its label also has one of them. */
export const EQUIVOCAL_WORDS: Partial<Record<DateRole, RegExp>> = {
  given: compileTerms('to be, by'),
  due: GIVEN_WORD,
  invoice: compileTerms('by'),
  refill: compileTerms(EXPIRY, 'refills, no, by, until, thru, through, before'),
}
