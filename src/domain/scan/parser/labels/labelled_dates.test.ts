import { analyzeText } from '../../../../../test/support/scan_pages'

function getRoles(text) {
  return analyzeText(text).dates.map(({ role }) => role)
}

describe('the wording of a label', () => {
  it.each([
    ['Date of rabies vaccination:', 'given'],
    ['He received his booster on', 'given'],
    ['Impfdatum', 'given'],
    ['Next rabies vaccination on:', 'due'],
    ['Gültig bis', 'due'],
    ['Come back:', 'due'],
    ['May be refilled on', 'refill'],
    ['Expires', 'expiry'],
    ['Lot expiration date', 'unused'],
    ['License expires', 'unused'],
    ['Payment due', 'unused'],
    ['Valid from', 'unused'],
    ['Refills: 2 Exp:', 'unused'],
    ['Next refill:', 'refill'],
    ['D.O.B.', 'birth'],
    ['Printed', 'issue'],
  ])('gives "%s" the role %s', (label, role) => {
    expect(getRoles(`${label} 4/22/2026`)).toEqual([role])
  })

  it.each(['Overdue booster given on', '3 refills by'])(
    'flags the date after the equivocal "%s"',
    (label) => {
      expect(analyzeText(`${label} 4/22/2026`).dates[0].field.flagReason).toBe('uncertainLabel')
    },
  )
})

describe('the position of a label', () => {
  it('can be the cell to the left', () => {
    expect(getRoles('Born   4/22/2020   Due   4/22/2027')).toEqual(['birth', 'due'])
  })

  it('can be a wrapped column header', () => {
    const roles = getRoles(`
      Vaccine   Lot          Next
                expiration   due
      Rabies    8/14/2027    4/22/2028`)

    expect(roles).toEqual(['unused', 'due'])
  })

  it('can be one half of two headers that OCR joined', () => {
    const roles = getRoles(`
      Vaccine   Date given Next due
      Rabies    4/22/2025  4/22/2028`)

    expect(roles).toEqual(['given', 'due'])
  })

  it('can be a caption below', () => {
    const roles = getRoles(`
      Dog           8/23/2020
      Species       Date of birth
      4/16/2026     4/16/2027
      Date given    Valid through`)

    expect(roles).toEqual(['birth', 'given', 'due'])
  })

  it('can be the first cell of a transposed row', () => {
    expect(getRoles('Booster due   7/14/2027   8/19/2027')).toEqual(['due', 'due'])
  })

  it('can be the heading of a section', () => {
    expect(getRoles('Reminders\nRabies      7/14/2027\nLyme        8/19/2026')).toEqual([
      'due',
      'due',
    ])
  })
})
