import { buildDocument } from '../../../test/support/builders'
import { createSearchableText, filterDocuments, findMatchingLine } from './document_search'

const PANEL_TEXT = 'Clinique Vétérinaire\nTotal T4 6.8 (high)'
const panel = buildDocument({ title: 'Blood panel' })
const policy = buildDocument({ title: 'Northfield', tag: 'insurance' })
const textsById = new Map([[panel.id, createSearchableText(PANEL_TEXT)]])

const searchDocuments = (query, tag = 'all') =>
  filterDocuments([panel, policy], { query, tag }, textsById)

describe('filterDocuments', () => {
  it.each(['BLOOD', 't4', ' veterinaire ', 'high panel', '(high'])(
    'finds the panel by "%s"',
    (query) => {
      expect(searchDocuments(query)).toEqual([panel])
    },
  )

  it('finds a document without OCR text by its tag', () => {
    expect(searchDocuments('insurance')).toEqual([policy])
  })

  it('searches only the selected tag', () => {
    expect(searchDocuments('blood', 'insurance')).toEqual([])
  })
})

describe('findMatchingLine', () => {
  it('returns the line with the word that the title lacks', () => {
    expect(findMatchingLine(PANEL_TEXT, 'Blood panel', 'panel t4')).toBe('Total T4 6.8 (high)')
  })

  it('returns nothing when the title explains the match', () => {
    expect(findMatchingLine(PANEL_TEXT, 'T4 result', 't4')).toBeUndefined()
  })
})
