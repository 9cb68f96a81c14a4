import { createOcrPage } from '../../../../../test/support/scan_pages'
import { analyzePages } from '../scan_document'

function readFirstDate(text, { locale = 'en-US', getConfidence } = {}) {
  return analyzePages([createOcrPage(text, getConfidence)], locale)[0].dates[0]?.field
}

describe('a printed date', () => {
  it.each([
    '2026-03-24',
    '2026/03/24',
    '3/24/26',
    '24/03/2026',
    '24.03.2026',
    '124.03.2026',
    '03 / 24 / 2026',
    'March 24, 2026',
    '24th March 2026',
    '24th day of March, 2026',
    '24-Mar-26',
    '24MAR2026',
    '24. März 2026',
    '24 de marzo de 2026',
  ])('is read from "%s"', (text) => {
    expect(readFirstDate(text)).toMatchObject({ value: '2026-03-24', flagged: false })
  })

  it.each(['March 2027', '03/2027', '0/04/2026', '5/10/2t', '02/30/2026'])(
    'is left empty for the incomplete "%s"',
    (text) => {
      expect(readFirstDate(text)).toMatchObject({ value: null, flagReason: 'unclearText' })
    },
  )

  it('is flagged when a letter stands for a digit', () => {
    expect(readFirstDate('O3/24/2026')).toMatchObject({ value: '2026-03-24', flagged: true })
  })

  it.each(['(614) 555-0142', '04.12.26.33.10', '999 112 008 459 273'])(
    'is not found in "%s"',
    (text) => {
      expect(readFirstDate(text)).toBeUndefined()
    },
  )
})

describe('the date order', () => {
  it.each([
    ['en-US', ['2026-03-04', '2026-04-03']],
    ['en-GB', ['2026-04-03', '2026-03-04']],
  ])('puts the %s reading of an ambiguous date first', (locale, readings) => {
    expect(readFirstDate('03/04/2026', { locale })).toMatchObject({ value: readings[0], readings })
  })

  it.each(['23/08/2020', '(dd/mm/yyyy)'])('is settled against the locale by "%s"', (evidence) => {
    expect(readFirstDate(`03/04/2026\n${evidence}`)).toMatchObject({
      value: '2026-04-03',
      flagged: false,
    })
  })

  it.each([
    ['an ISO date', '2020-08-23'],
    ['a date with another separator', '23.08.2020'],
    ['dates in both orders', '23/08/2020  08/23/2020'],
  ])('is not settled by %s', (_, evidence) => {
    expect(readFirstDate(`03/04/2026\n${evidence}`).flagReason).toBe('ambiguousDate')
  })

  it.each(['Sort code 20-11-26', '23-08-20 (yy-mm-dd)'])('is not settled by "%s"', (text) => {
    expect(readFirstDate(`03-04-26\n${text}`).flagReason).toBe('ambiguousDate')
  })

  it('is not settled by a date that was read with low confidence', () => {
    const getConfidence = (text) => (text === '23/08/2020' ? 0.5 : 1)

    const field = readFirstDate('03/04/2026\n23/08/2020', { getConfidence })

    expect(field.flagReason).toBe('ambiguousDate')
  })

  it('is settled by another page', () => {
    const pages = [createOcrPage('03/04/2026'), createOcrPage('23/08/2020')]

    const [firstPage] = analyzePages(pages, 'en-US')

    expect(firstPage.dates[0].field).toMatchObject({ value: '2026-04-03', flagged: false })
  })
})
