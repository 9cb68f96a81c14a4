import { addDays, addMonths, type CalendarDate } from '@/domain/calendar/calendar_date'
import { OWNER_CONTACT_ID } from '@/domain/contacts/owner_contact'
import type { RecordDraft } from '@/domain/vault/vault_record'
import { createVaccine, createVisit, createWeights } from './sample_records'

const CONTACTS: RecordDraft[] = [
  {
    id: 'okafor',
    type: 'vet',
    name: 'Dr. Okafor',
    clinic: 'Elm Street Vets',
    phone: '+12025550118',
    address: '220 Elm Street',
    isEmergency: false,
  },
  {
    id: 'harbor',
    type: 'vet',
    name: 'Harbor Animal Hospital',
    phone: '+12025550143',
    address: '14 Quay Street',
    isEmergency: true,
  },
  {
    id: OWNER_CONTACT_ID,
    type: 'ownerContact',
    name: 'Jordan Avery',
    phone: '+12025550167',
    backupName: 'Sam Avery',
    backupPhone: '+12025550172',
  },
]

/** Four invented pets whose dates are relative to `today`. Each pet's id is its lowercase name. */
export function createSampleHousehold(today: CalendarDate): RecordDraft[] {
  return [
    ...CONTACTS,
    ...createDog(today),
    ...createCat(today),
    ...createRabbit(today),
    ...createBird(today),
  ]
}

function createDog(today: CalendarDate): RecordDraft[] {
  const petId = 'biscuit'
  const dhppExpiry = addDays(today, 24)
  return [
    {
      id: petId,
      type: 'pet',
      name: 'Biscuit',
      species: 'dog',
      avatarColor: 'peach',
      createdAt: 1,
      breed: 'Beagle',
      sex: 'male',
      isNeutered: true,
      birthDate: addMonths(today, -55),
      microchipNo: '985112003118204',
      microchipRegistry: 'HomeAgain',
      insurer: 'Northfield Pet',
      policyNo: 'NP-4471902',
      emergencyVetId: 'harbor',
      allergies: 'Chicken',
      feedingNotes: '1 cup of salmon kibble at 7:00 and at 18:00. No table scraps.',
      careNotes: 'Two walks a day. Scared of thunder.',
    },
    createVaccine(petId, 'Bordetella', addDays(today, -3), 12),
    ...[0, 12, 24, 36].map((monthCount) =>
      createVaccine(petId, 'DHPP', addMonths(dhppExpiry, -monthCount), 12),
    ),
    createVaccine(petId, 'Rabies', addDays(today, 417), 36, '18472B'),
    createVisit(
      petId,
      'Annual exam',
      addDays(today, -230),
      14_250,
      'Healthy. Mild tartar on the back teeth.',
    ),
    createVisit(
      petId,
      'Ear infection',
      addDays(today, -170),
      9_800,
      'Left ear. Drops for ten days.',
    ),
    createVisit(petId, 'Ear infection', addDays(today, -541), 9_200),
    {
      type: 'medication',
      petId,
      name: 'Heartgard Plus',
      dose: '1 chew',
      frequency: 'monthly',
      instructions: 'On the 1st, with food.',
      startOn: addMonths(today, -20),
      active: true,
    },
    {
      type: 'medication',
      petId,
      name: 'Ear drops',
      dose: '4 drops',
      frequency: 'twiceDaily',
      startOn: addDays(today, -170),
      endOn: addDays(today, -160),
      active: true,
    },
    {
      type: 'customReminder',
      petId,
      title: 'Flea and tick',
      dueOn: addDays(today, 6),
      leadDays: 0,
      repeat: { interval: 1, unit: 'month' },
    },
    ...createWeights(petId, addDays(today, -20), 70, [12_100, 12_300, 12_250, 12_500, 12_400]),
  ]
}

function createCat(today: CalendarDate): RecordDraft[] {
  const petId = 'moss'
  const examDate = addDays(today, -26)
  return [
    {
      id: petId,
      type: 'pet',
      name: 'Moss',
      species: 'cat',
      avatarColor: 'mint',
      createdAt: 2,
      breed: 'Ginger tabby',
      sex: 'female',
      isNeutered: true,
      birthDate: addMonths(today, -149),
      microchipNo: '985112004567890',
      emergencyVetId: 'harbor',
      allergies: 'Penicillin',
      conditions: 'Hyperthyroidism',
      feedingNotes: 'Half a pouch of wet food, morning and evening.',
    },
    createVaccine(petId, 'FVRCP', addMonths(examDate, 36), 36),
    createVisit(
      petId,
      'Senior checkup',
      examDate,
      18_600,
      'T4 is high. Recheck the blood panel in six weeks.',
    ),
    {
      type: 'medication',
      petId,
      name: 'Methimazole',
      dose: '2.5 mg',
      frequency: 'twiceDaily',
      instructions: 'Hide it in a treat. Do not crush.',
      startOn: examDate,
      refillOn: addDays(today, 4),
      active: true,
    },
    ...createWeights(
      petId,
      addDays(today, -3),
      55,
      [4_670, 4_700, 4_680, 4_580, 4_500, 4_420, 4_350],
    ),
  ]
}

function createRabbit(today: CalendarDate): RecordDraft[] {
  const petId = 'clover'
  return [
    {
      id: petId,
      type: 'pet',
      name: 'Clover',
      species: 'rabbit',
      avatarColor: 'lilac',
      createdAt: 3,
      breed: 'Mini Lop',
      sex: 'female',
      birthDate: addMonths(today, -29),
    },
    createVisit(petId, 'Annual exam', addDays(today, -297), 7_500),
    createVaccine(petId, 'RHDV2', addDays(today, 96), 12),
    ...createWeights(petId, addDays(today, -40), 90, [1_620]),
  ]
}

function createBird(today: CalendarDate): RecordDraft[] {
  const petId = 'kiwi'
  return [
    {
      id: petId,
      type: 'pet',
      name: 'Kiwi',
      species: 'bird',
      avatarColor: 'sky',
      createdAt: 4,
      breed: 'Budgerigar',
      birthDate: addMonths(today, -8),
    },
    createVisit(petId, 'First checkup', addDays(today, -99), 6_000),
    ...createWeights(petId, addDays(today, -2), 14, [33, 34, 35, 34]),
  ]
}
