import { TODAY } from '../fakes/device_fakes'
import { buildOcrPage } from '../fakes/scan_fakes'
import { buildCat, buildIndex, buildPet } from './builders'

const SOURCE = { pageIndex: 0, box: { x: 0.3, y: 0.4, width: 0.1, height: 0.015 } }

/** Without `value`, the field is not printed. */
export function buildField(value = null) {
  return { value, flagged: false, flagReason: null, source: value === null ? null : SOURCE }
}

export function buildFlaggedField(value, flagReason = 'unclearText') {
  return { value, flagged: true, flagReason, source: SOURCE }
}

export function buildAmbiguousField(...readings) {
  return { ...buildFlaggedField(readings[0], 'ambiguousDate'), readings }
}

function createParsedRecordBuilder(defaultValues) {
  const fields = Object.entries(defaultValues).map(([name, value]) => [name, buildField(value)])
  return (overrides = {}) => ({ ...Object.fromEntries(fields), ...overrides })
}

export const buildParsedVaccine = createParsedRecordBuilder({
  name: 'Rabies',
  givenOn: '2026-06-15',
  expiresOn: '2027-06-15',
  lotNo: null,
})
export const buildParsedVisit = createParsedRecordBuilder({
  date: '2026-12-14',
  reason: 'Checkup',
  costCents: 124_950,
})
export const buildParsedWeight = createParsedRecordBuilder({ date: '2027-01-06', grams: 4350 })
export const buildParsedMedication = createParsedRecordBuilder({
  name: 'Apoquel',
  dose: '5.4 mg',
  frequency: 'daily',
  instructions: null,
  startOn: '2026-12-01',
  refillOn: null,
})

export function buildParsedScan(overrides = {}) {
  return {
    readable: true,
    pet: { status: 'matched', petId: 'biscuit', evidence: 'name' },
    vaccines: [],
    visit: null,
    weight: null,
    medications: [],
    ...overrides,
  }
}

/** The vault holds Biscuit, Moss and `records`. */
export function buildReviewContext({ records = [], ...overrides } = {}) {
  return {
    index: buildIndex([buildPet(), buildCat(), ...records]),
    today: TODAY,
    locale: 'en-US',
    regionCode: 'US',
    currencyCode: 'USD',
    weightUnit: 'kg',
    ...overrides,
  }
}

/** Returns the OCR page of a rabies certificate for Moss. A null override omits its row. */
export function buildCertificatePage(overrides = {}) {
  const valuesByLabel = {
    'Patient:': 'Moss',
    'Owner:': 'Jordan Avery',
    'Vaccine:': 'Rabies',
    'Date vaccinated:': '2026-12-14',
    'Valid until:': '2027-12-14',
    'Lot number:': '47236',
    'Veterinarian:': 'Dr. Okafor, DVM',
    ...overrides,
  }
  const rows = Object.entries(valuesByLabel).filter(([, value]) => value !== null)
  return buildOcrPage([['Elm Street Veterinary Clinic'], ['Certificate of Vaccination'], ...rows])
}
