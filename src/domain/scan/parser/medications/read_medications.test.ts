import { getValues, parseText } from '../../../../../test/support/scan_pages'

const SUMMARY = 'Discharge summary\nDate: 11/18/2026\n'

function readMedication(text) {
  return parseText(text).medications[0]
}

describe('readMedications', () => {
  it('reads a prescription label', () => {
    const medication = readMedication(`
      Filled: 12/22/26
      Apoquel (oclacitinib) 5.4 mg
      Give 1/2 tablet by mouth twice daily.
      Discard after: 12/22/27    Next refill: 01/21/27`)

    expect(getValues(medication)).toEqual({
      name: 'Apoquel',
      dose: '1/2 tablet (5.4 mg)',
      frequency: 'twiceDaily',
      instructions: 'Give 1/2 tablet by mouth twice daily.',
      startOn: '2026-12-22',
      refillOn: '2027-01-21',
    })
  })

  it.each([
    ['SID', 'daily'],
    ['every 12 hours', 'twiceDaily'],
    ['once a week', 'weekly'],
    ['every 30 days', 'monthly'],
    ['as needed', 'asNeeded'],
  ])('reads the frequency "%s"', (text, value) => {
    const { frequency } = readMedication(`Gabapentin: give 1 capsule ${text}`)

    expect(frequency).toMatchObject({ value, flagged: false })
  })

  it.each(['three times daily', 'every other day', 'twice daily for 5 days, then once daily'])(
    'flags the frequency "%s", which no single value states',
    (text) => {
      expect(readMedication(`Prednisone: give 1 tablet ${text}`).frequency.flagged).toBe(true)
    },
  )

  it('flags a strength that stands in for the dose', () => {
    expect(readMedication('Carprofen 75 mg').dose).toMatchObject({ value: '75 mg', flagged: true })
  })

  it('reads directions that precede the only drug', () => {
    expect(readMedication('Give 1 tablet daily.\nCarprofen 75 mg').dose.value).toBe(
      '1 tablet (75 mg)',
    )
  })

  it('gives each row of a table its own refill date', () => {
    const { medications } = parseText(`
      Medication    Directions        Refill due
      Carprofen     1 tablet daily
      Gabapentin    1 capsule daily   1/17/2027`)

    expect(medications.map(({ refillOn }) => refillOn.value)).toEqual([null, '2027-01-17'])
  })

  it.each([
    'Metacam 10 ml   $20.00\nGive meloxicam once daily.',
    'Simparica Trio\nContains moxidectin',
    'Vetsulin injection',
  ])('finds one medication in %j', (text) => {
    expect(parseText(text).medications).toHaveLength(1)
  })

  it.each([
    'Cerenia injection   $48.00',
    'Allergies: amoxicillin',
    'Please stop carprofen.',
    'Phenobarbital level   $90.00',
    'Past medications\nPrednisone   1 tablet daily',
  ])('finds no medication in %j', (text) => {
    expect(parseText(text).medications).toEqual([])
  })

  it('flags a drug that only general advice mentions', () => {
    expect(readMedication('For swelling, give Benadryl every 12 hours.').name.flagged).toBe(true)
  })

  it('does not flag a drug in the medication list of a visit', () => {
    const { name } = readMedication(`${SUMMARY}Medications\nCerenia 16 mg once daily`)

    expect(name.flagged).toBe(false)
  })

  it.each([
    ['an unexpected heading', 'Overnight medications\nCerenia 16 mg once daily'],
    ['an unexpected status', 'Medications\nCerenia 16 mg   once daily   On hold'],
    ['no directions', 'Cerenia tablets   $24.00'],
    ['a name that only its stem marks as a drug', 'Medications\nCaprofen 75 mg once daily'],
  ])('flags a drug with %s', (_, text) => {
    expect(readMedication(SUMMARY + text).name.flagReason).toBe('uncertainLabel')
  })

  it('flags a drug that may be an ingredient of the previous one', () => {
    const { medications } = parseText(`${SUMMARY}Medications\nHeartgard with pyrantel monthly`)

    expect(medications[1].name.flagReason).toBe('uncertainLabel')
  })

  it.each(['Dental chews   $12.00', 'Rabies vaccine'])('reads no directions past "%s"', (item) => {
    expect(readMedication(`Carprofen\n${item}\nOnce daily`).frequency.value).toBeNull()
  })

  it('gives each drug of a sentence its own directions', () => {
    const { frequency } = readMedication('Give Metacam once daily and cisapride twice daily.')

    expect(frequency).toMatchObject({ value: 'daily', flagged: false })
  })

  it('flags a refill date between two drugs', () => {
    const { refillOn } = readMedication(
      'Apoquel once daily\nRefill due 1/21/2027\nGabapentin once daily',
    )

    expect(refillOn.flagReason).toBe('uncertainLabel')
  })

  it('flags a past refill date that follows no earlier date', () => {
    const { refillOn } = readMedication('Fluoxetine 20 mg once daily\nRefill date: 12/14/2026')

    expect(refillOn.flagReason).toBe('implausibleValue')
  })

  it('keeps an unknown drug that has a strength, flagged', () => {
    expect(readMedication('Libeo 40 mg').name).toMatchObject({ value: 'Libeo', flagged: true })
  })
})
