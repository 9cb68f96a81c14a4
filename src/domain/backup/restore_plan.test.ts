import { buildPet, buildVaccine } from '../../../test/support/builders'
import { planRestore } from './restore_plan'

const EMPTY_PLAN = { newerRevisions: [], deletedSince: [] }
const pet = buildPet()
const vaccine = buildVaccine()
const metadata = { updatedAt: 1, revisionId: 'first' }
const completion = { ...metadata, id: 'done', type: 'reminderCompletion', petId: pet.id }
const member = { ...metadata, id: 'sam', type: 'member', role: 'member' }

function toTombstone({ id, type }) {
  return { id, type, updatedAt: 9, revisionId: 'deletion', deletedAt: 9 }
}

it('plans nothing for a vault that equals the backup', () => {
  const records = [pet, toTombstone(vaccine)]

  expect(planRestore(records, records)).toEqual(EMPTY_PLAN)
})

it('brings back a recently deleted pet with the edits made after the backup', () => {
  const deletedPet = { ...pet, ...toTombstone(pet), allergies: 'Penicillin' }

  const { deletedSince } = planRestore([pet], [deletedPet])

  expect(deletedSince).toEqual([{ ...deletedPet, deletedAt: undefined }])
})

it('returns a purged pet to Recently deleted when the backup has it there', () => {
  const deletedPet = { ...pet, deletedAt: 1 }

  const { deletedSince } = planRestore([deletedPet, vaccine], [pet, vaccine].map(toTombstone))

  expect(deletedSince).toEqual([deletedPet, vaccine])
})

it('adds a new record of a purged pet only together with the pet', () => {
  const plan = planRestore([pet, vaccine], [toTombstone(pet)])

  expect(plan).toEqual({ newerRevisions: [], deletedSince: [pet, vaccine] })
})

it('does not bring back a Done that was undone', () => {
  expect(planRestore([pet, completion], [pet, toTombstone(completion)])).toEqual(EMPTY_PLAN)
})

it('brings back the Done of a purged pet', () => {
  const { deletedSince } = planRestore([pet, completion], [pet, completion].map(toTombstone))

  expect(deletedSince).toEqual([pet, completion])
})

it.each([
  ['was removed from the family', toTombstone(member)],
  ['belongs to another family', { ...member, id: 'alex', role: 'owner' }],
])('ignores a member who %s', (_, vaultRecord) => {
  expect(planRestore([member], [vaultRecord])).toEqual(EMPTY_PLAN)
})
