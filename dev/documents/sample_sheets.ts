import type { CalendarDate } from '@/domain/calendar/calendar_date'
import { formatDate } from '@/domain/calendar/date_format'
import type { Pet } from '@/domain/pets/pet'
import type { Vaccine } from '@/domain/vaccines/vaccine'
import type { Sheet } from './sheet_layout'

const CLINIC = { issuer: 'Elm Street Vets', address: '220 Elm Street, (202) 555-0118' }
const INSURER = { issuer: 'Northfield Pet', address: 'PO Box 410, (202) 555-0190' }
const OWNER_ROW = ['Owner:', 'Jordan Avery']
const VET_ROW = ['Veterinarian:', 'Dr. Okafor, DVM']

type Patient = Pick<Pet, 'name' | 'breed' | 'microchipNo'>

function getPatientRows({ name, breed = '', microchipNo = 'None' }: Patient): string[][] {
  return [['Patient:', name], ['Breed:', breed], ['Microchip:', microchipNo], OWNER_ROW, []]
}

function createCertificate(patient: Patient, doseRows: string[][]): Sheet {
  return {
    ...CLINIC,
    title: 'Certificate of Vaccination',
    rows: [...getPatientRows(patient), ...doseRows, [], VET_ROW],
  }
}

export function createCertificateSheet(pet: Pet, vaccine: Vaccine): Sheet {
  return createCertificate(pet, [
    ['Vaccine:', vaccine.name],
    ['Date vaccinated:', formatDate(vaccine.givenOn, 'en-US')],
    ['Valid until:', vaccine.expiresOn ? formatDate(vaccine.expiresOn, 'en-US') : ''],
    ['Lot number:', vaccine.lotNo ?? '40219A'],
  ])
}

/** A certificate for the sample cat, with a date that can be read in both orders. */
export function createCameraSheet(today: CalendarDate): Sheet {
  const year = Number(today.slice(0, 4)) - 1
  return createCertificate(
    { name: 'Moss', breed: 'Ginger tabby', microchipNo: '985112004567890' },
    [
      ['Vaccine:', 'Rabies'],
      ['Date vaccinated:', `01/05/${year}`],
      ['Valid until:', `January 5, ${year + 3}`],
      ['Lot number:', '18472K'],
    ],
  )
}

export function createBloodPanelSheets(pet: Pet): Sheet[] {
  const results = [
    ['Test', 'Result', 'Reference'],
    ['Total T4', '6.8 ug/dL (high)', '0.8 - 4.7'],
    ['ALT', '142 U/L', '27 - 158'],
    ['Creatinine', '1.3 mg/dL', '0.9 - 2.3'],
    ['Glucose', '104 mg/dL', '72 - 175'],
    ['Hematocrit', '41 %', '29 - 45'],
  ]
  const comments = [
    ['The raised T4 is consistent with hyperthyroidism.'],
    ['Kidney values are within the reference range.'],
    ['Repeat this panel six weeks after starting treatment.'],
  ]
  return [
    { ...CLINIC, title: 'Senior Blood Panel', rows: [...getPatientRows(pet), ...results] },
    { ...CLINIC, title: 'Comments', rows: [...comments, [], VET_ROW] },
  ]
}

export function createPolicySheets(pet: Pet): Sheet[] {
  const terms = [
    ['Policy number:', pet.policyNo ?? ''],
    ['Annual limit:', '$10,000'],
    ['Deductible:', '$250'],
    ['Reimbursement:', '80 %'],
  ]
  const claimSteps = [['1. Pay your vet as usual.'], ['2. Send us the invoice within 90 days.']]
  return [
    { ...INSURER, title: 'Accident and Illness Policy', rows: [...getPatientRows(pet), ...terms] },
    { ...INSURER, title: 'How to Claim', rows: claimSteps },
  ]
}

export function createMicrochipSheet(pet: Pet): Sheet {
  return {
    ...CLINIC,
    title: 'Microchip Registration',
    rows: [...getPatientRows(pet), ['Implant site:', 'Between the shoulder blades'], VET_ROW],
  }
}
