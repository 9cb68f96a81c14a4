import type { Frequency } from '../../../medications/medication'
import { compileTerms, unionPatterns, type ClassificationRules } from './term_pattern'

/** Drugs and routes that are used in the clinic, and not taken home. */
export const IN_CLINIC_TREATMENT = compileTerms(`
  inj, injection, injectable, injektion, iv, im, cri, in hospital, in clinic, in house, pre med*,
  induction, sedation, ana?esthe*, fluids?, propofol, alfaxa*, ketamine, isoflurane, sevoflurane,
  dexmedetomidine, medetomidine, dexdomitor, butorphanol, methadone, hydromorphone, midazolam,
  lidocaine, bupivacaine, atipamezole, convenia, cytopoint, librela, solensia, proheart`)

export const STOPPED = compileTerms(`
  discontinued, stopped, inactive, finished, completed, ended, no longer, allerg*c, allergies,
  allergy to, reaction, intoleran*, avoid, do not give, never, previously, instead of, withdrawn`)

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
      q 48 h*, 8 hours, 6 hours, 48 hours, 8 12 hours, 8 to 12 hours, every other,
      alternate days, eod, twice weekly, twice a week, times weekly, times a week, twice monthly,
      every 2 weeks, every 12 weeks, every 3 months, every three months, 3 monthly`),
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
      daily, once daily, once a day, once per day, every day, each day, every 24 h*, q 24 h*,
      s i d, nightly, every morning, every evening, every night, taglich, 1 fois par jour,
      une fois par jour, cada 24 horas, una vez al dia, daags`),
  ],
  [
    'weekly',
    compileTerms('weekly, once weekly, once a week, every week, every 7 days, wochentlich'),
  ],
  [
    'monthly',
    compileTerms(`
      monthly, once a month, once per month, every month, each month, every 30 days,
      every 4 weeks, once monthly, q 30 d*, monatlich, par mois, mensual, maandelijks`),
  ],
  ['asNeeded', compileTerms('as needed, as required, when needed, when required, if needed, prn')],
]

export const ANY_FREQUENCY = unionPatterns(...FREQUENCY_RULES.map(([, pattern]) => pattern))
