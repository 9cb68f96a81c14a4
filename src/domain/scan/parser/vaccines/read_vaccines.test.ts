import {
  createOcrPage,
  getValues,
  parsePages,
  parseText,
} from '../../../../../test/support/scan_pages'

function readValues(text) {
  return getValues(parseText(text).vaccines)
}

describe('doses', () => {
  it('are read from each row of a table', () => {
    const vaccines = readValues(`
      Vaccine   Date given   Lot      Lot exp.    Next due
      Rabies    4/22/2025    18577A   8/14/2026   4/22/2028
      Lyme                                        3/18/2027`)

    expect(vaccines).toEqual([
      { name: 'Rabies', givenOn: '2025-04-22', expiresOn: '2028-04-22', lotNo: '18577A' },
      { name: 'Lyme', givenOn: null, expiresOn: '2027-03-18', lotNo: null },
    ])
  })

  it('take the date of the invoice that charges them', () => {
    const [vaccine] = parseText('Invoice date: 10/21/2026\nDA2PP   $38.50\nTotal   $38.50').vaccines

    expect(vaccine.givenOn).toMatchObject({ value: '2026-10-21', flagged: false })
  })

  it.each([
    [
      'a column shared with tests',
      'Vaccine or test   Given\nRabies            4/22/2026',
      ['Rabies'],
    ],
    ['a ticked column', 'Date        DHPP   Lyme   Rabies\n4/22/2026          X', ['Lyme']],
    [
      'one row for each disease',
      'Distemper   4/22/2026\nParvo       4/22/2026',
      ['Distemper', 'Parvo'],
    ],
  ])('are read from %s', (_, text, names) => {
    expect(readValues(text).map(({ name }) => name)).toEqual(names)
  })

  it('are due-only when their status says so', () => {
    expect(readValues('Lyme   4/22/2026   Overdue')).toMatchObject([{ expiresOn: '2026-04-22' }])
  })

  it('are joined across pages', () => {
    const pages = ['Patient: Biscuit\nDA2PP given 10/21/2026', 'Reminders\nDHPP   10/21/2027']

    const { vaccines } = parsePages(pages.map((text) => createOcrPage(text)))

    expect(getValues(vaccines)).toMatchObject([{ givenOn: '2026-10-21', expiresOn: '2027-10-21' }])
  })

  it.each([
    'Lyme   10/21/2026   Declined',
    '[ ] Lyme   10/21/2026',
    'Invoice date: 10/21/2026\nLyme recommended   $45.00',
    'Visit date: 10/21/2026\nLyme given elsewhere',
    'Parvo antigen test   10/21/2026',
    'Rabies titer due 10/21/2027',
    'Rabies\nPrinted 10/21/2026',
    'Estimate\nDate: 10/21/2026\nRabies   $32.00\nTotal    $32.00',
  ])('are not read from %j', (text) => {
    expect(readValues(text)).toEqual([])
  })

  it('do not take the dates of the next service', () => {
    const [vaccine] = readValues('Rabies given 4/22/2026\nFecal exam\nNext due 4/22/2027')

    expect(vaccine.expiresOn).toBeNull()
  })

  it('are flagged on a price list that exceeds the total', () => {
    const { vaccines } = parseText(
      'Receipt\nDate: 10/24/2026\nRabies  $25.00\nLyme    $45.00\nTotal   $25.00',
    )

    expect(vaccines.map(({ name }) => name.flagged)).toEqual([true, true])
  })

  it('are flagged when two are too close to be separate', () => {
    const { vaccines } = parseText('Rabies given 10/21/2026\nImrab given 10/22/2026')

    expect(vaccines.map(({ givenOn }) => givenOn.flagged)).toEqual([true, true])
  })

  it.each([
    ['an unknown status', 'Vaccine   Date given   Status\nLyme      6/17/2026    Opted out'],
    ['the status N/A', 'Vaccine   Date given   Status\nLyme      6/17/2026    N/A'],
    ['a disease that may be a test', 'Lyme C6 quant   Done 6/17/2026   Due 6/17/2027'],
    ['a disease under the title of a test', 'Titer report\nRabies   Done 6/17/2026'],
    ['a refusal in their row', 'Lyme   6/17/2026   6/17/2027   Declined'],
    ['advice', 'Reminders\nConsider the Lyme vaccine before boarding on 6/17/2027'],
    ['a past date in a reminder list', 'Reminders\nLyme   6/17/2026'],
    [
      'a sentence that states no dose',
      'We oppose rabies vaccination.\nDone 6/17/2026\nUntil 6/17/2027',
    ],
    ['a date after an unknown name', 'Lyme given 6/17/2026\nGiardia due 6/17/2027'],
    ['a date that two names share', 'DHPP and Lepto given 6/17/2026'],
    [
      'a lot that two names share',
      'Myxo given 6/17/2026   Lot A158D03\nRHD given 6/17/2026   Lot A158D03',
    ],
    [
      'a date that only an interval implies',
      'Visit summary\nDate: 6/17/2026\nLyme expires 6/17/2027',
    ],
    ['a price of zero', 'Invoice date: 6/17/2026\nExam   $60.00\nLyme   $0.00\nTotal  $60.00'],
    [
      'a lot without a date',
      'Visit summary\nDate: 6/17/2026\nPlan\nRest\nDiet\nHistory\nLyme   Lot 582946',
    ],
  ])('are flagged for %s', (_, text) => {
    expect(parseText(text).vaccines[0].name.flagReason).toBe('uncertainLabel')
  })

  it('are flagged when their row has lost its name', () => {
    const { vaccines } = parseText(`
      Vaccine   Date given   Next due
      Rabies    4/22/2025    4/22/2028
                5/16/2026    5/16/2027`)

    expect(vaccines.map(({ name }) => name.flagged)).toEqual([false, true])
  })

  it('are not flagged for a brand that ends in a number', () => {
    expect(parseText('Imrab 3 given 4/22/2026').vaccines[0].name.flagged).toBe(false)
  })

  it('take one name from a cell that wraps', () => {
    const vaccines = readValues('Product   Date given\nPurevax   4/22/2026\nRabies')

    expect(vaccines).toMatchObject([{ name: 'Rabies (Purevax)' }])
  })

  it('keep an unknown name from a vaccine column, flagged', () => {
    const [vaccine] = parseText('Vaccine    Date given\nGiardia    4/22/2026').vaccines

    expect(vaccine.name).toMatchObject({ value: 'Giardia', flagged: true })
  })
})

describe('the expiry', () => {
  it.each([
    ['an interval', 'Rabies 3 year given 4/22/2026'],
    ["a vial's expiry", 'Rabies given 4/22/2026\nLot 18577A Exp 8/14/2027'],
  ])('is not derived from %s', (_, text) => {
    expect(readValues(text)).toMatchObject([{ givenOn: '2026-04-22', expiresOn: null }])
  })

  it.each([
    ['Next due', '2027-04-22'],
    ['Expires', '2027-04-22'],
    ['Due', null],
  ])('is read from a distant "%s" on an invoice as %s', (label, expiresOn) => {
    const gap = 'Notes\n'.repeat(5)

    const vaccines = readValues(`Rabies given 4/22/2026   $32.00\n${gap}${label} 4/22/2027`)

    expect(vaccines).toMatchObject([{ expiresOn }])
  })

  it('belongs to the latest dose of a course', () => {
    const vaccines = readValues('DHPP given 5/13/2026, 6/17/2026; due 6/17/2027')

    expect(vaccines.map(({ expiresOn }) => expiresOn)).toEqual([null, '2027-06-17'])
  })

  it('is flagged when one date is printed for several vaccines', () => {
    const { vaccines } = parseText(
      'DHPP given 5/13/2026\nLyme given 5/13/2026\nBoosters due 5/13/2027',
    )

    expect(vaccines.map(({ expiresOn }) => expiresOn.flagged)).toEqual([true, true])
  })

  it.each(['4/22/2025', '9/30/2027', '4/22/2036'])('is flagged as implausible on %s', (dueOn) => {
    const [vaccine] = parseText(`Rabies given 4/22/2026, due ${dueOn}`).vaccines

    expect(vaccine.expiresOn.flagReason).toBe('implausibleValue')
  })

  it.each([
    ['the vial', 'Lot 18577A Exp 4/22/2027'],
    ['something else', 'Subscription due   4/22/2027'],
    ['the next row of a list', 'Rabies due 4/22/2027'],
  ])('is flagged when it may describe %s', (_, text) => {
    const [vaccine] = parseText(`Rabies given 4/22/2026\n${text}`).vaccines

    expect(vaccine.expiresOn).toMatchObject({ value: '2027-04-22', flagReason: 'uncertainLabel' })
  })

  it('is not flagged when it fits the second reading of the date given', () => {
    const [vaccine] = parseText(
      'Rabies\nDate vaccinated: 05/01/2026\nValid until: 2029-01-05',
    ).vaccines

    expect(vaccine.expiresOn).toMatchObject({ value: '2029-01-05', flagged: false })
  })

  it('is flagged when two printings disagree', () => {
    const [vaccine] = parseText(
      'Rabies given 4/22/2026, due 4/22/2027\nRabies due 4/22/2029',
    ).vaccines

    expect(vaccine.expiresOn.flagReason).toBe('conflictingValues')
  })
})

describe('a lot number', () => {
  it.each([
    'Given 4/22/2026   Rabisin L493817',
    'Given 4/22/2026   Rabisin\n                  L493817',
    'Vaccine   Given       Sticker\nRabies    4/22/2026   L493817',
    'Vaccine   Given       Lot or tag\nRabies    4/22/2026   L493817',
  ])('is flagged without a label of its own in %j', (text) => {
    expect(parseText(text).vaccines[0].lotNo).toMatchObject({ value: 'L493817', flagged: true })
  })

  it('is flagged when OCR may have split off its first character', () => {
    const [vaccine] = parseText(
      'Vaccine   Given       Lot number\nRabies    4/22/2026   D 482716A',
    ).vaccines

    expect(vaccine.lotNo.flagReason).toBe('unclearText')
  })

  it.each(['A7I2CO1', '24-091 7,'])('is flagged when OCR may have misread "%s"', (lotNo) => {
    const [vaccine] = parseText(`Rabies given 4/22/2026\nLot ${lotNo}`).vaccines

    expect(vaccine.lotNo.flagReason).toBe('unclearText')
  })
})
