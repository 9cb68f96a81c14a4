import { compileTerms } from './term_pattern'

describe('compileTerms', () => {
  it.each([
    ['due', 'next due:'],
    ['expir*', 'expiration'],
    ['refills?', 'refill'],
    ['d o b', 'd.o.b.'],
    ['next due', 'nextdue'],
  ])('finds "%s" in "%s"', (terms, text) => {
    expect(compileTerms(terms).test(text)).toBe(true)
  })

  it.each([
    ['due', 'residue'],
    ['c5', 'c512'],
    ['lot exp', 'lot | exp'],
  ])('does not find "%s" in "%s"', (terms, text) => {
    expect(compileTerms(terms).test(text)).toBe(false)
  })

  it('prefers the longest term', () => {
    expect(compileTerms('cat, cat flu').exec('cat flu')[0]).toBe('cat flu')
  })
})
