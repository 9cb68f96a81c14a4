import {
  buildAmbiguousField,
  buildField,
  buildFlaggedField,
  buildParsedMedication,
  buildParsedScan,
  buildParsedVaccine,
  buildParsedVisit,
  buildParsedWeight,
  buildReviewContext,
} from '../../../../test/support/scan_builders'
import {
  answerField,
  convertToDose,
  createReview,
  getUnresolvedFields,
  replaceItem,
  toRecordDrafts,
} from './review'
import { getDocumentDetails } from './review_summary'

const context = buildReviewContext()

const reviewScan = (scan, reviewContext = context) =>
  createReview(buildParsedScan(scan), reviewContext)
const reviewVaccine = (fields) => reviewScan({ vaccines: [buildParsedVaccine(fields)] })
const answerFirstItem = (review, name, value) =>
  replaceItem(review, answerField(review.items[0], name, value, context))
const getUnresolvedNames = (review) => getUnresolvedFields(review).map(({ name }) => name)
const getDrafts = (review, reviewContext = context) => toRecordDrafts(review, 'scan', reviewContext)

describe('the pet', () => {
  it.each([
    { status: 'unmatched' },
    { status: 'uncertain', petIds: ['moss'] },
    { status: 'conflict', namePetId: 'moss', microchipPetId: 'biscuit' },
  ])('is not preselected when the match is $status', (pet) => {
    expect(reviewScan({ pet }).petId).toBeUndefined()
  })
})

describe('a flagged value', () => {
  const review = reviewVaccine({ lotNo: buildFlaggedField('1B472') })

  it('cannot be saved unanswered', () => {
    expect(() => getDrafts(review)).toThrow('unresolved fields: lotNo')
  })

  it('is saved once it is confirmed', () => {
    expect(getDrafts(answerFirstItem(review, 'lotNo', '1B472'))).toMatchObject([{ lotNo: '1B472' }])
  })

  it('stays unresolved when another field is edited', () => {
    expect(getUnresolvedNames(answerFirstItem(review, 'name', 'DHPP'))).toEqual(['lotNo'])
  })

  it('does not block saving when its record is left out', () => {
    expect(getDrafts(replaceItem(review, { ...review.items[0], isIncluded: false }))).toEqual([])
  })

  it('stays unresolved when it is confirmed but invalid', () => {
    const futureDose = reviewVaccine({
      givenOn: buildFlaggedField('2027-03-01', 'implausibleValue'),
    })

    expect(getUnresolvedFields(answerFirstItem(futureDose, 'givenOn', '2027-03-01'))).toMatchObject(
      [{ name: 'givenOn', error: "This date can't be in the future." }],
    )
  })

  it("is kept out of the document's title", () => {
    expect(getDocumentDetails(reviewVaccine({ name: buildFlaggedField('Rab1es') })).title).toBe(
      'Vaccination certificate',
    )
  })
})

describe('an ambiguous date', () => {
  const review = reviewVaccine({
    givenOn: buildAmbiguousField('2026-05-01', '2026-01-05'),
    expiresOn: buildAmbiguousField('2027-05-01', '2027-01-05'),
  })

  it('has neither reading preselected', () => {
    expect(getUnresolvedFields(review).map(({ value }) => value)).toEqual(['', ''])
  })

  it('is not settled by the answer to another one', () => {
    expect(getUnresolvedNames(answerFirstItem(review, 'givenOn', '2026-01-05'))).toEqual([
      'expiresOn',
    ])
  })
})

describe('a missing value', () => {
  it.each([
    ['expiresOn', { vaccines: [buildParsedVaccine({ expiresOn: buildField() })] }],
    ['reason', { visit: buildParsedVisit({ reason: buildField() }) }],
    ['date', { weight: buildParsedWeight({ date: buildField() }) }],
    ['dose', { medications: [buildParsedMedication({ dose: buildField() })] }],
    ['frequency', { medications: [buildParsedMedication({ frequency: buildField() })] }],
    ['startOn', { medications: [buildParsedMedication({ startOn: buildField() })] }],
    ['endOn', { medications: [buildParsedMedication()] }],
  ])('is asked for without a default: %s', (name, scan) => {
    expect(getUnresolvedFields(reviewScan(scan))).toContainEqual(
      expect.objectContaining({ name, value: '', question: 'missing' }),
    )
  })

  it('is asked for when it is optional but was printed illegibly', () => {
    expect(getUnresolvedNames(reviewVaccine({ lotNo: buildFlaggedField(null) }))).toEqual(['lotNo'])
  })

  it('can be left empty when it is an expiry', () => {
    const review = answerFirstItem(reviewVaccine({ expiresOn: buildField() }), 'expiresOn', '')

    expect(getDrafts(review)).toMatchObject([{ type: 'vaccine', expiresOn: undefined }])
  })

  it('cannot be left blank when it is required', () => {
    const review = reviewScan({ visit: buildParsedVisit({ reason: buildField() }) })

    expect(getUnresolvedNames(answerFirstItem(review, 'reason', '  '))).toEqual(['reason'])
  })
})

describe('a due-only row', () => {
  const review = reviewVaccine({ givenOn: buildField() })

  it('becomes a reminder with the vaccine lead time', () => {
    expect(getDrafts(review)).toEqual([
      {
        type: 'customReminder',
        petId: 'biscuit',
        title: 'Rabies',
        dueOn: '2027-06-15',
        leadDays: 30,
      },
    ])
  })

  it('asks for the date given when the user makes it a dose', () => {
    const dose = convertToDose(review.items[0], context)

    expect(getUnresolvedNames(replaceItem(review, dose))).toEqual(['givenOn'])
  })

  it('is a dose when it has a lot number', () => {
    const { items } = reviewVaccine({ givenOn: buildField(), lotNo: buildField('47236') })

    expect(items).toMatchObject([{ kind: 'vaccine' }])
  })
})

describe('the drafts', () => {
  it('link a vaccine to the scanned document', () => {
    expect(getDrafts(reviewVaccine())).toMatchObject([{ sourceDocId: 'scan' }])
  })

  it("take a visit's currency from the document", () => {
    const review = reviewScan({ visit: buildParsedVisit({ currency: 'EUR' }) })

    expect(getDrafts(review)).toMatchObject([{ costCents: 124_950, currency: 'EUR' }])
  })

  it('keep the exact grams of a weight that is shown rounded (F12)', () => {
    const poundContext = buildReviewContext({ weightUnit: 'lb' })
    const review = reviewScan(
      { weight: buildParsedWeight({ grams: buildField(4352) }) },
      poundContext,
    )

    expect(getDrafts(review, poundContext)).toMatchObject([{ grams: 4352 }])
  })

  it('take a corrected weight in the unit that was typed', () => {
    const review = answerFirstItem(
      reviewScan({ weight: buildParsedWeight() }),
      'weight',
      '9 lb 4 oz',
    )

    expect(getDrafts(review)).toMatchObject([{ grams: 4196 }])
  })

  it('are refused for a weight without a unit', () => {
    const review = answerFirstItem(reviewScan({ weight: buildParsedWeight() }), 'weight', '9.6')

    expect(() => getDrafts(review)).toThrow('unresolved fields: weight')
  })
})
