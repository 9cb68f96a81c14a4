import { createOcrPage, parsePages } from '../../../../test/support/scan_pages'

const NO_RECORDS = { vaccines: [], visit: null, weight: null, medications: [] }

describe('parseScan', () => {
  it.each(['', 'ee  @  q>'])('reports %j as unreadable', (text) => {
    expect(parsePages([createOcrPage(text)]).readable).toBe(false)
  })

  it.each([
    ["a garage's invoice", 'Invoice\nDate: 11/19/2026\nBrake booster   $45.00\nTotal   $45.00'],
    ["a person's vaccine record", 'Patient: Gordon Moss\nInfluenza given 10/14/2026'],
  ])('reads no record from %s', (_, text) => {
    expect(parsePages([createOcrPage(text)])).toMatchObject({ readable: true, ...NO_RECORDS })
  })

  it("points a field's source at the line that holds it", () => {
    const pages = [createOcrPage('Patient: Biscuit'), createOcrPage('Rabies   Due 4/22/2028')]

    const [vaccine] = parsePages(pages).vaccines

    expect(vaccine.expiresOn.source).toEqual({ pageIndex: 1, box: pages[1].lines[1].box })
  })

  it.each([
    ["Vision's middle confidence", 1, 0.5, true],
    ['a confidence that is typical of its page', 0.78, 0.75, false],
    ['a low confidence that is typical of its page', 0.5, 0.5, true],
  ])('decides the flag for %s', (_, pageConfidence, dateConfidence, flagged) => {
    const getConfidence = (text) => (text.startsWith('Due') ? dateConfidence : pageConfidence)
    const page = createOcrPage('Patient: Biscuit\nRabies   Due 4/22/2028', getConfidence)

    expect(parsePages([page]).vaccines[0].expiresOn.flagged).toBe(flagged)
  })

  it('preselects no pet when nothing shows that the patient is an animal', () => {
    const page = createOcrPage('Family Dentistry\nPatient: Moss Hale')

    expect(parsePages([page]).pet).toEqual({ status: 'uncertain', petIds: ['moss'] })
  })

  it('flags the records of a document about two pets', () => {
    const page = createOcrPage('Patient: Biscuit\nRabies due 4/22/2028\nPatient: Moss')

    expect(parsePages([page]).vaccines[0].expiresOn.flagged).toBe(true)
  })
})
