import { getValues, parseText } from '../../../../../test/support/scan_pages'

describe('readWeight', () => {
  it.each([
    ['Weight: 14,2 kg', 14200],
    ['WT: 43.0 LBS', 19504],
    ['Weight   44.2 |b', 20049],
    ['Weight: 8 lb 12 oz', 3969],
    ['Weight (kg)   4.6', 4600],
    ['Weight: 4.15 kg (9.15 Ib)', 4150],
  ])('reads "%s"', (text, grams) => {
    expect(parseText(text).weight.grams).toMatchObject({ value: grams, flagged: false })
  })

  it.each([
    'Target weight: 13 kg',
    'Previous weight   15 kg',
    'Weight: 20-50 lbs',
    'Heartgard Plus 50 lbs   $73.25',
    'Weight: 14',
  ])('finds no current weight in "%s"', (text) => {
    expect(parseText(text).weight).toBeNull()
  })

  it('takes the latest entry of a history', () => {
    const { weight } = parseText('Date         Weight\n10/19/2026   15 kg\n4/17/2026    14 kg')

    expect(getValues(weight)).toEqual({ grams: 15000, date: '2026-10-19' })
  })

  it('flags a weight that is implausible for the species', () => {
    expect(parseText('Weight: 314 lbs').weight.grams.flagReason).toBe('implausibleValue')
  })

  it('flags two undated weights that differ', () => {
    const { weight } = parseText('Weight: 31.8 lb\nWeight: 31.2 lb')

    expect(weight.grams.flagReason).toBe('conflictingValues')
  })

  it('flags a whole number that may have lost its decimal point', () => {
    expect(parseText('Weight: 29 lb').weight.grams.flagReason).toBe('unclearText')
  })

  it.each(['Dosing weight: 15.0 kg', 'Weight (lb or kg)   15.0'])(
    'flags the label in "%s"',
    (text) => {
      expect(parseText(text).weight.grams.flagReason).toBe('uncertainLabel')
    },
  )

  it('flags a weight without a label', () => {
    expect(parseText('Beagle, 14.2 kg').weight.grams.flagReason).toBe('uncertainLabel')
  })
})
