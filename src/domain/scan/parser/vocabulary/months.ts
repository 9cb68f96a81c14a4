import { compileTerms } from './term_pattern'

/** English, German, French, Spanish, Italian, Dutch and Portuguese, from January. */
const MONTH_TERMS = [
  'jan, january, januar, janner, janv, janvier, ene, enero, gen, gennaio, januari, janeiro',
  'feb, february, februar, fev, fevr, fevrier, febrero, febbraio, februari, fevereiro',
  'mar, march, marz, mrz, mars, marzo, mrt, maart, marco',
  'apr, april, avr, avril, abr, abril, aprile',
  'may, mai, mayo, mag, maggio, mei, maio',
  'jun, june, juni, juin, junio, giu, giugno, junho',
  'jul, july, juli, juil, juillet, julio, lug, luglio, julho',
  'aug, august, aout, ago, agosto, augustus',
  'sep, sept, september, septembre, septiembre, settembre, setembro',
  'oct, october, okt, oktober, octobre, octubre, ott, ottobre, outubro',
  'nov, november, novembre, noviembre, novembro',
  'dec, december, dez, dezember, decembre, dic, diciembre, dicembre, dezembro',
]

export const MONTH_PATTERNS = MONTH_TERMS.map((terms) => compileTerms(terms))

/** Has no leading word boundary, so that it matches in "04mar2026". */
export const MONTH_NAME = new RegExp(`(?:${MONTH_TERMS.join(', ').replace(/, /g, '|')})(?![a-z])`)
