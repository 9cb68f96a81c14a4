import { compileTerms } from './term_pattern'

const TEST_TERMS = `
  tests?, tested, testing, titers?, titres?, antigen, ag, antibod*, snap, elisa, pcr, favn,
  rffit, serolog*, screen*, panel, vaccicheck, labs?, felv fiv, fiv felv`

export const LABORATORY_TEST = compileTerms(TEST_TERMS)

export const TEST_RESULT = compileTerms(`
  negative, positive, neg, not detected, iu ml, 4dx, accuplex, ehrlichi*, anaplasm*,
  negati?f?v?o?, protective, adequate`)

/** Says that an item was offered or considered, and not given. */
export const DECLINED = compileTerms(`
  declin*, refus*, waive*, exempt*, deferred, postponed, withheld, skipped, cancel*, void*,
  not given, not had, not used, not administered, not done, not vaccinated, not required,
  not needed, not recommended, not indicated, not applicable, not performed, did not, was not,
  were not, has not, abgelehnt`)

/** Says that an item is only proposed. */
export const PROPOSED = compileTerms(`
  recommend*, consider*, discuss*, suggest*, advis*, optional, offer*, ask*, will, should, must,
  may need, require*, if, save, off`)

/** Dated items that share tables and reminder lists with vaccines. */
export const OTHER_SERVICE = compileTerms(
  TEST_TERMS,
  `exam, exams, examination, check up, health check, wellness, physical, consult*, dental, teeth,
  fa?ecal, stool, heartworm, hwt?, blood*, urin*, de worm*, worm*, fleas?, ticks?, parasit*,
  anti parasit*, echinococcus, tapeworm, prevent*ive, prevention, groom*, nails?, bath, spay,
  neuter, castration, microchip implant*, microchipping, x ray, radiograph*, licen?s?c?e,
  entwurm*, wurmkur, vermifug*, desparasit*, ontworm*`,
)
