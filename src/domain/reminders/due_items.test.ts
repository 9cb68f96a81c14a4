import {
  buildIndex,
  buildMedication,
  buildPet,
  buildVaccine,
  buildVisit,
} from '../../../test/support/builders'
import { getDueItems } from './due_items'

function getDueDates(records, pet = buildPet()) {
  return getDueItems(buildIndex([pet, ...records]), '2027-01-09').map(({ dueOn }) => dueOn)
}

describe('vaccines', () => {
  const earlierDose = buildVaccine({ givenOn: '2026-01-01', expiresOn: '2027-01-01' })

  it('are due only on the expiry of the latest dose', () => {
    expect(
      getDueDates([earlierDose, buildVaccine({ givenOn: '2027-01-02', expiresOn: '2028-01-02' })]),
    ).toEqual(['2028-01-02'])
  })

  it('keep the earlier due date when the booster has no expiry', () => {
    expect(
      getDueDates([earlierDose, buildVaccine({ givenOn: '2027-01-02', expiresOn: undefined })]),
    ).toEqual(['2027-01-01'])
  })
})

describe('refills', () => {
  it('are due on refillOn', () => {
    expect(getDueDates([buildMedication({ refillOn: '2027-02-01' })])).toEqual(['2027-02-01'])
  })

  it.each([
    ['is inactive', { active: false }],
    ['has ended', { endOn: '2027-01-08', refillOn: '2027-01-05' }],
    ['ends before the refill', { endOn: '2027-01-20' }],
  ])('are not due when the medication %s', (_, fields) => {
    expect(getDueDates([buildMedication({ refillOn: '2027-02-01', ...fields })])).toEqual([])
  })
})

describe('exams', () => {
  it('are due 365 days after the last one', () => {
    expect(
      getDueDates([buildVisit({ date: '2023-06-01' }), buildVisit({ date: '2022-06-01' })]),
    ).toEqual(['2024-05-31'])
  })

  it('ignore a visit that is not an exam', () => {
    expect(getDueDates([buildVisit({ isExam: false })])).toEqual([])
  })
})

it('has nothing due for a pet that has died (F10)', () => {
  expect(
    getDueDates([buildVaccine(), buildVisit()], buildPet({ deceasedOn: '2026-12-20' })),
  ).toEqual([])
})

it('has nothing due for a deleted pet', () => {
  expect(getDueDates([buildVaccine()], buildPet({ deletedAt: 1 }))).toEqual([])
})
