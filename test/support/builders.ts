import { EMPTY_INDEX, updateIndex } from '@/domain/vault/vault_index'

let recordCount = 0

function createBuilder(type, defaults) {
  return (overrides = {}) => {
    recordCount += 1
    return {
      id: `${type}-${recordCount}`,
      type,
      updatedAt: 1,
      revisionId: `revision-${recordCount}`,
      ...defaults,
      ...overrides,
    }
  }
}

/** Records belong to the default pet unless `petId` is overridden. */
const petId = 'biscuit'

export const buildPet = createBuilder('pet', {
  id: petId,
  name: 'Biscuit',
  species: 'dog',
  avatarColor: 'peach',
  createdAt: 1,
})
export const buildCat = createBuilder('pet', {
  id: 'moss',
  name: 'Moss',
  species: 'cat',
  avatarColor: 'mint',
  createdAt: 2,
})
export const buildVet = createBuilder('vet', {
  name: 'Harbor Animal Hospital',
  phone: '+12025550143',
  isEmergency: true,
})
export const buildVaccine = createBuilder('vaccine', {
  petId,
  name: 'Rabies',
  givenOn: '2026-06-15',
  expiresOn: '2027-06-15',
})
export const buildVisit = createBuilder('visit', {
  petId,
  date: '2026-12-14',
  reason: 'Checkup',
  isExam: true,
  currency: 'USD',
})
export const buildMedication = createBuilder('medication', {
  petId,
  name: 'Apoquel',
  dose: '5.4 mg',
  frequency: 'daily',
  startOn: '2026-12-01',
  active: true,
})
export const buildWeight = createBuilder('weight', { petId, date: '2027-01-06', grams: 4350 })
export const buildCustomReminder = createBuilder('customReminder', {
  petId,
  title: 'Flea and tick',
  dueOn: '2027-01-15',
  leadDays: 0,
})
export const buildDocument = createBuilder('document', {
  petId,
  title: 'Blood panel',
  tag: 'vetRecord',
  filePath: 'files/blood-panel.jpg',
  mime: 'image/jpeg',
  pages: 1,
  createdAt: Date.UTC(2026, 11, 14, 17),
})

export function buildIndex(records) {
  return updateIndex(EMPTY_INDEX, [], records)
}
