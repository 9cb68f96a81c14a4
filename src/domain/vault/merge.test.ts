import { compareRevisions, getNextUpdatedAt } from './merge'

const base = { id: 'a', type: 'vet', updatedAt: 5, revisionId: 'm' }

it('prefers the higher updatedAt even to a tombstone', () => {
  expect(compareRevisions({ ...base, updatedAt: 6 }, { ...base, deletedAt: 5 })).toBeGreaterThan(0)
})

it('prefers the tombstone at equal updatedAt', () => {
  expect(compareRevisions({ ...base, deletedAt: 5 }, { ...base, revisionId: 'z' })).toBeGreaterThan(
    0,
  )
})

it('breaks a remaining tie with the higher revisionId', () => {
  expect(compareRevisions({ ...base, revisionId: 'z' }, base)).toBeGreaterThan(0)
})

it('stamps an edit after a revision from a clock that ran ahead', () => {
  expect(getNextUpdatedAt({ ...base, updatedAt: 900 }, 100)).toBe(901)
})
