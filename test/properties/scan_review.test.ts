import fc from 'fast-check'
import { getCropRegion } from '@/domain/scan/review/crop_region'
import {
  answerField,
  createReview,
  replaceItem,
  selectPet,
  toRecordDrafts,
} from '@/domain/scan/review/review'
import {
  buildField,
  buildFlaggedField,
  buildParsedScan,
  buildParsedVaccine,
  buildParsedVisit,
  buildParsedWeight,
  buildReviewContext,
} from '../support/scan_builders'

const SETTINGS = { seed: 5, numRuns: 200 }
const VACCINE_VALUES = {
  name: 'Rabies',
  givenOn: '2026-06-15',
  expiresOn: '2027-06-15',
  lotNo: '47236',
}

const fieldNamesArbitrary = fc.subarray(Object.keys(VACCINE_VALUES))
const localeArbitrary = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'ar-EG')

function canSave(review, context) {
  try {
    return toRecordDrafts(review, 'scan', context).length > 0
  } catch {
    return false
  }
}

it('allows saving exactly when every flagged field has been answered', () => {
  const context = buildReviewContext()
  fc.assert(
    fc.property(fieldNamesArbitrary, fieldNamesArbitrary, (flaggedNames, answeredNames) => {
      const flaggedFields = flaggedNames.map((name) => [
        name,
        buildFlaggedField(VACCINE_VALUES[name]),
      ])
      const vaccines = [buildParsedVaccine(Object.fromEntries(flaggedFields))]
      let review = selectPet(createReview(buildParsedScan({ vaccines }), context), 'moss', context)

      for (const name of answeredNames) {
        review = replaceItem(
          review,
          answerField(review.items[0], name, VACCINE_VALUES[name], context),
        )
      }

      expect(canSave(review, context)).toBe(
        flaggedNames.every((name) => answeredNames.includes(name)),
      )
    }),
    SETTINGS,
  )
})

it('saves unedited amounts exactly as they were parsed, in any locale', () => {
  const inputsArbitrary = fc.record({
    locale: localeArbitrary,
    weightUnit: fc.constantFrom('kg', 'lb'),
    costCents: fc.integer({ min: 0, max: 99_999_999 }),
    grams: fc.integer({ min: 11, max: 149_000 }),
  })
  fc.assert(
    fc.property(inputsArbitrary, ({ costCents, grams, ...settings }) => {
      const context = buildReviewContext(settings)
      const scan = buildParsedScan({
        visit: buildParsedVisit({ costCents: buildField(costCents) }),
        weight: buildParsedWeight({ grams: buildField(grams) }),
      })

      expect(toRecordDrafts(createReview(scan, context), 'scan', context)).toMatchObject([
        { costCents },
        { grams },
      ])
    }),
    SETTINGS,
  )
})

it('crops a region that contains the whole line', () => {
  const intervalArbitrary = fc
    .uniqueArray(fc.integer({ min: 0, max: 1000 }), { minLength: 2, maxLength: 2 })
    .map((ends) => [Math.min(...ends) / 1000, Math.max(...ends) / 1000])
  const aspectRatioArbitrary = fc.double({ min: 0.2, max: 5, noNaN: true })
  fc.assert(
    fc.property(
      intervalArbitrary,
      intervalArbitrary,
      aspectRatioArbitrary,
      ([left, right], [top, bottom], aspectRatio) => {
        const box = { x: left, y: top, width: right - left, height: bottom - top }

        const { x, y, width, height } = getCropRegion(box, aspectRatio)

        expect(Math.min(left - x, top - y, x + width - right, y + height - bottom)).toBeGreaterThan(
          -1e-9,
        )
      },
    ),
    SETTINGS,
  )
})
