import type { Frequency } from '../../../medications/medication'
import { compileTerms, concatPatterns, type ClassificationRules } from './term_pattern'

const PARASITICIDES = `
  heartgard, interceptor, sentinel, trifexis, simparica, nexgard, bravecto, credelio, revolution,
  stronghold, advantage, advantix, advocate, frontline, seresto, comfortis, capstar, milbemax,
  milpro, milprazon, drontal, droncit, panacur, profender, broadline, felpreva, prinovox, vectra,
  iverhart, tri heart, endogard, strongid, nemex, pyrantel, fenbendazole, praziquantel, ivermectin,
  milbemycin, selamectin, moxidectin, fluralaner, afoxolaner, sarolaner, lotilaner, fipronil,
  imidacloprid, ponazuril, toltrazuril, albon`

const BRANDS = `
  apoquel, zenrelia, atopica, rimadyl, novox, vetprofen, carprieve, metacam, loxicom, meloxidyl,
  rheumocam, previcox, deramaxx, galliprant, onsior, clavamox, synulox, clavaseptin, noroclav,
  kesium, amoxyclav, simplicef, baytril, zeniquin, veraflox, antirobe, flagyl, tylan, cerenia,
  entyce, elura, mirataz, vetmedin, cardisure, cardalis, fortekor, semintra, amodip, salix, lasix,
  felimazole, thyronorm, vidalta, thyro tabs, soloxine, thyforon, vetoryl, vetsulin, caninsulin,
  prozinc, lantus, senvelgo, bexacat, keppra, epiphen, pexion, reconcile, clomicalm, sileo, proin,
  propalin, incurin, surolan, otomax, mometamax, easotic, posatex, aurizon, canaural, tresaderm,
  animax, isaderm, isathal, optimmune, terramycin, malaseb, denamarin, dasuquin, cosequin, yumove,
  fortiflora, proviable, pro kolin, temaril, emeprid`

const GENERICS = `
  oclacitinib, grapiprant, gabapentin*, pregabalin, tramadol, amantadine, buprenorphine, trazodone,
  fluoxetine, clomipramine, mirtazapine, maropitant, ondansetron, metoclopramide, cisapride,
  sucralfate, lactulose, ursodiol, pimobendan, furosemide?, frusemide, torasemide, spironolactone,
  amlodipine, clopidogrel, atenolol, levothyroxine, trilostane, insulin, phenobarbit*,
  levetiracetam, zonisamide, potassium bromide, predniso*, dexamethasone, cy?i?closporine?, ce?ph?alexin,
  cefalexin*, cefpodoxime, tylosin, diphenhydramine, cetirizine, hydroxyzine, chlorhexidine,
  terbinafine, paracetamol, methocarbamol, methimazole, thiamazole, carbimazole`

/** The stems that international nonproprietary names share within a class. */
const GENERIC_STEM =
  /\b[a-z]{2,12}(?:cill?in|mycin|cycline|floxacin|conazol|idazol|prazol|profen|oxicam|coxib|azepril|alapril|sartan|otidine|azepam|azolam)[aeo]?\b/

const KNOWN_DRUG = compileTerms(PARASITICIDES, BRANDS, GENERICS)

export const DRUG_NAME = concatPatterns(
  new RegExp(`${KNOWN_DRUG.source}|${GENERIC_STEM.source}`),
  /(?: (?:plus|trio|spectra|spectrum|combo|multi|gold|ii)\b)?/,
)

/** Drugs and routes that are used in the clinic, and not taken home. */
export const IN_CLINIC_TREATMENT = compileTerms(`
  inj, injection, injectable, injektion, iv, im, cri, in hospital, in clinic, in house, pre med*,
  induction, sedation, ana?esthe*, fluids?, propofol, alfaxa*, ketamine, isoflurane, sevoflurane,
  dexmedetomidine, medetomidine, dexdomitor, butorphanol, methadone, hydromorphone, midazolam,
  lidocaine, bupivacaine, atipamezole, convenia, cytopoint, librela, solensia, proheart`)

export const STOPPED = compileTerms(`
  discontinued, stopped, inactive, finished, completed, ended, no longer, allerg*c, allergies,
  allergy to, reaction, intoleran*, avoid, do not give, previously, instead of`)

export const TAKE_HOME = compileTerms(`
  rx, prescri*, dispens*, refills?, repeats?, sent home, take home, go home, continue, start,
  tablets?, tabs?, capsules?, caps?, chew*, suspension, solution, liquid, drops, ointment, cream,
  spot on, pipettes?, pack, pk, ct, doses, bottle, tabletten, comprim*`)

export const DIRECTION_VERB = compileTerms(`
  give, take, apply, administer, instill?, inject, place, mix, sprinkle, feed`)

/** `unsupported` is a schedule that `Frequency` has no value for. */
export const FREQUENCY_RULES: ClassificationRules<Frequency | 'unsupported'> = [
  [
    'unsupported',
    compileTerms(`
      three times daily, three times a day, 3 times daily, 3 times a day, 3 x daily, 3 x taglich,
      four times daily, four times a day, 4 times daily, 4 times a day, tid, qid, q 8 h*, q 6 h*,
      q 48 h*, 8 hours, 6 hours, 48 hours, 8 12 hours, 8 to 12 hours, every other, alternate days,
      eod, twice weekly, twice a week, times weekly, times a week, twice monthly, every 2 weeks,
      every 12 weeks, every 3 months, every three months, 3 monthly`),
  ],
  [
    'twiceDaily',
    compileTerms(`
      twice daily, twice a day, twice per day, two times daily, two times a day, 2 times daily,
      2 times a day, 2 x daily, 2 x day, every 12 h*, every twelve hours, q 12 h*, b i d, bd,
      morning and evening, morning and night, 2 x taglich, zweimal taglich, matin et soir,
      2 fois par jour, deux fois par jour, cada 12 horas, 2 x daags, tweemaal daags`),
  ],
  [
    'daily',
    compileTerms(`
      daily, once a day, once per day, every day, each day, every 24 h*, q 24 h*, s i d, nightly,
      every morning, every evening, every night, taglich, 1 fois par jour, une fois par jour,
      cada 24 horas, una vez al dia, daags`),
  ],
  ['weekly', compileTerms('weekly, once a week, every week, every 7 days, wochentlich')],
  [
    'monthly',
    compileTerms(`
      monthly, once a month, once per month, every month, each month, every 30 days, every 4 weeks,
      q 30 d*, monatlich, par mois, mensual, maandelijks`),
  ],
  ['asNeeded', compileTerms('as needed, as required, when needed, when required, if needed, prn')],
]
