import fc from 'fast-check'
import { normalizePhoneNumber, parseCostCents, parseWeightGrams } from '@/domain'
import { formatCost } from '@/domain/visits/cost'
import { toVisitFormValues } from '@/domain/visits/visit'
import { formatWeight } from '@/domain/weight/weight_units'
import { assertProperty } from '../support/property'

const CURRENCIES_BY_LOCALE = {
  'en-US': 'USD',
  'en-GB': 'GBP',
  'en-IN': 'INR',
  'en-ZA': 'ZAR',
  'de-DE': 'EUR',
  'de-CH': 'CHF',
  'fr-FR': 'EUR',
  'fr-CA': 'CAD',
  'pt-BR': 'BRL',
  'pl-PL': 'PLN',
  'sv-SE': 'SEK',
  'da-DK': 'DKK',
  'tr-TR': 'TRY',
  'he-IL': 'ILS',
  'ar-EG': 'EGP',
  'bn-BD': 'BDT',
  'mr-IN': 'INR',
  'es-PE': 'PEN',
}
const localeArbitrary = fc.constantFrom(...Object.keys(CURRENCIES_BY_LOCALE))
const centsArbitrary = fc.nat(999_999_999)
const numericTextArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(..."0123456789.,' -+$kglboz") }),
)

it('reads any cost as its locale displays it', () =>
  assertProperty(
    fc.property(centsArbitrary, localeArbitrary, (cents, locale) => {
      expect(parseCostCents(formatCost(cents, CURRENCIES_BY_LOCALE[locale], locale), locale)).toBe(
        cents,
      )
    }),
    1000,
  ))

it('reads any cost as the visit form prefills it', () =>
  assertProperty(
    fc.property(centsArbitrary, localeArbitrary, (costCents, languageTag) => {
      const { cost } = toVisitFormValues({ costCents }, '2027-01-09', { languageTag })

      expect(parseCostCents(cost, languageTag)).toBe(costCents)
    }),
    1000,
  ))

it('reads any displayed weight to within its rounding, whichever unit is selected', () =>
  assertProperty(
    fc.property(
      fc.integer({ min: 10, max: 150_000 }),
      fc.constantFrom('kg', 'lb'),
      fc.constantFrom('kg', 'lb'),
      localeArbitrary,
      (grams, shownUnit, selectedUnit, locale) => {
        const parsedGrams = parseWeightGrams(
          formatWeight(grams, shownUnit, locale),
          selectedUnit,
          locale,
        )

        expect(Math.abs(parsedGrams - grams)).toBeLessThanOrEqual(5)
      },
    ),
    1000,
  ))

it.each([
  ['weight', (text) => parseWeightGrams(text, 'kg', 'en-US')],
  ['cost', (text) => parseCostCents(text, 'en-US')],
])('reads any text as a whole non-negative %s or as null', (_, parseText) =>
  assertProperty(
    fc.property(numericTextArbitrary, (text) => {
      expect(String(parseText(text))).toMatch(/^(null|\d+)$/)
    }),
    1000,
  ),
)

it('reads any text as an E.164 number or as null', () =>
  assertProperty(
    fc.property(numericTextArbitrary, (text) => {
      expect(String(normalizePhoneNumber(text, 'DE'))).toMatch(/^(null|\+\d{4,17})$/)
    }),
    1000,
  ))
