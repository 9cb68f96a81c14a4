import {
  createOcrPage,
  getValues,
  parsePages,
  parseText,
} from '../../../../../test/support/scan_pages'

const INVOICE = `
  Invoice
  Date: 10/21/2026
  Payment due: 11/21/2026
  Wellness exam       $68.00
  Nail trim           $12.00
  Subtotal            $80.00
  Sales tax            $5.12
  Invoice total       $85.12
  Previous balance    $25.00
  Visa payment       $110.12`

describe('readVisit', () => {
  it('reads the total including tax', () => {
    expect(parseText(INVOICE).visit.costCents).toMatchObject({ value: 8512, flagged: false })
  })

  it('reads the date of the invoice', () => {
    expect(parseText(INVOICE).visit.date).toMatchObject({ value: '2026-10-21', flagged: false })
  })

  it('takes the reason from the charged examination', () => {
    expect(parseText(INVOICE).visit.reason.value).toBe('Wellness exam')
  })

  it('prefers a printed reason', () => {
    expect(parseText(`Reason for visit: Limping${INVOICE}`).visit.reason.value).toBe('Limping')
  })

  it('flags a total that the other amounts do not support', () => {
    const { visit } = parseText(INVOICE.replace('$85.12', '$35.12'))

    expect(visit.costCents).toMatchObject({ value: 3512, flagged: true })
  })

  it.each([
    ['€ 1.156,63', 'EUR'],
    ['1 156,63 €', 'EUR'],
    ['£1,156.63', 'GBP'],
    ['$1,156.63', null],
  ])('reads the amount %s', (amount, currency) => {
    const { visit } = parseText(`Invoice\nTotal   ${amount}`)

    expect(getValues(visit)).toMatchObject({ costCents: 115663, currency })
  })

  it('prefers the total that the items add up to', () => {
    const { visit } = parseText(
      'Invoice\nExam   $20.00\nTotal regular fees   $68.00\nYour total   $20.00',
    )

    expect(visit.costCents.value).toBe(2000)
  })

  it('flags an invoice without the letterhead of a practice', () => {
    const { visit } = parsePages([
      createOcrPage(`Harbor Pet Insurance\nPatient: Biscuit${INVOICE}`),
    ])

    expect(visit.costCents.flagReason).toBe('uncertainLabel')
  })

  it('flags a receipt that charges for no care', () => {
    const { visit } = parseText(INVOICE.replace('Wellness exam', 'Dry food 5 kg'))

    expect(visit.costCents.flagReason).toBe('uncertainLabel')
  })

  it.each(['Closing date:', 'Enrolled  ', '14 kg on'])('flags the date after "%s"', (label) => {
    const { visit } = parseText(
      INVOICE.replace('Invoice\n', 'Invoice 4827\n').replace('Date:', label),
    )

    expect(visit.date.flagReason).toBe('uncertainLabel')
  })

  it('flags a negative total', () => {
    expect(parseText('Invoice\nTotal   -$74.00').visit.costCents.flagReason).toBe(
      'implausibleValue',
    )
  })

  it('flags the date of a stay of several days', () => {
    const { visit } = parseText('Discharge summary\nAdmitted: 11/13/2026\nDischarged: 11/15/2026')

    expect(visit.date.flagReason).toBe('conflictingValues')
  })

  it.each([
    'Health certificate\nExam date: 10/21/2026',
    'Annual exam   2/16/2027',
    'Estimate\nDate: 10/21/2026\nTotal   $410.00',
    'Dog license\nDate: 10/21/2026\nFee paid   $18.00',
  ])('finds no visit in %j', (text) => {
    expect(parseText(text).visit).toBeNull()
  })
})
