import { compileTerms, concatPatterns, unionPatterns } from './term_pattern'

/** Words that occur in sentences, but hardly in labels or table cells. */
export const SENTENCE_WORD = compileTerms(`
  is, are, was, were, has, have, had, been, be, will, should, must, that, which, we, you, your,
  he, she, his, her, him, it, please, certify, certifies, hereby, gave, received the, received a,
  wurde, ist, ete, est, fue, sido, heeft, werd, stato`)

const CONNECTIVE = compileTerms(`
  a, an, the, and, or, of, on, by, to, for, with, against, until, till, through, that, named, is,
  was, are, were, in, at, from, every, her, his, am, bis, gegen, le, contre, el, contra, op,
  tegen`)

/** The end of text that must continue. */
export const CONNECTIVE_ENDING = concatPatterns(/^| /, CONNECTIVE, /$/)

const ABBREVIATED_WORD = compileTerms(`
  dr, dra, mr, mrs, ms, st, no, nr, exp, ser, vacc?, vet, med, mfg, mfr, approx, est, wt, tabs?,
  caps?, inj, incl?, excl?, admin, ref, jan, feb, mar, apr, jun, jul, aug, sept?, oct, nov, dec`)

/** A final full stop that does not end a sentence. */
export const ABBREVIATION = concatPatterns(
  unionPatterns(ABBREVIATED_WORD, /(?:^|[ .-])[a-z]/),
  /\.$/,
)
