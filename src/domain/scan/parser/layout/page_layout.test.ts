import { createOcrPage, transformPage } from '../../../../../test/support/scan_pages'
import { buildPageLayout } from './page_layout'

const TABLE = `
  Vaccine                     Date given          Next due
  Rabies 3 year               4/22/2025           4/22/2028
  Bordetella (intranasal)     9/18/2026           3/18/2027
  DHPP                        5/6/2026            5/6/2027`

function getCellTexts(page) {
  return buildPageLayout(page, 0).rows.map(({ cells }) => cells.map(({ text }) => text))
}

function getRows(text) {
  return buildPageLayout(createOcrPage(text), 0).rows
}

describe('rows', () => {
  it.each([-8, -3, 3, 8])('are the same in a photo turned by %d degrees', (degrees) => {
    const page = createOcrPage(TABLE)

    expect(getCellTexts(transformPage(page, degrees))).toEqual(getCellTexts(page))
  })

  it('omit a signature that OCR read with low confidence', () => {
    const page = createOcrPage('Signed:   /)prwn', (text) => (text === 'Signed:' ? 0.9 : 0.1))

    expect(getCellTexts(page)).toEqual([['Signed:']])
  })
})

describe('cells', () => {
  it.each(['Rabies | 4/22/2025', 'Rabies ........ 4/22/2025', 'Rabies ___4/22/2025___'])(
    'are split at the ruling in "%s"',
    (text) => {
      expect(getCellTexts(createOcrPage(text))).toEqual([['Rabies', '4/22/2025']])
    },
  )

  it('join the boxes of one date', () => {
    expect(getCellTexts(createOcrPage('07    19    2026'))).toEqual([['07 19 2026']])
  })
})

describe('sentences', () => {
  it('are rejoined across a line break', () => {
    const page = createOcrPage('The next booster is due on\n4 May 2027.')

    expect(getCellTexts(page)).toEqual([['The next booster is due on 4 May 2027.']])
  })

  it('are rejoined across fill-in gaps', () => {
    const page = createOcrPage('He was vaccinated against    Rabies    on    4 May 2026')

    expect(getCellTexts(page)).toEqual([['He was vaccinated against Rabies on 4 May 2026']])
  })

  it('are split after 60 words', () => {
    const rows = getRows('and so on and so on and so on and\n'.repeat(7))

    expect(rows.map(({ cells }) => cells[0].words.length)).toEqual([60, 10])
  })

  it('each get a row', () => {
    const page = createOcrPage('Rabies was given today. Lyme was declined.')

    expect(getCellTexts(page)).toEqual([['Rabies was given today.'], ['Lyme was declined.']])
  })

  it.each(['She was seen by Dr. Moss', '7. Date of the vaccination'])(
    'do not end at the full stop in "%s"',
    (text) => {
      expect(getCellTexts(createOcrPage(text))).toEqual([[text]])
    },
  )
})

describe('structure', () => {
  it('marks only the row of labels as a table header', () => {
    expect(getRows(TABLE).map(({ headerCells }) => headerCells.length)).toEqual([3, 0, 0, 0])
  })

  it('applies a heading until the next one', () => {
    const rows = getRows('Reminders\nRabies  4/22/2028\nMedications\nApoquel 5.4 mg')

    const sections = rows.map(({ headings }) => headings[0].section)

    expect(sections).toEqual(['due', 'due', 'medications', 'medications'])
  })
})
