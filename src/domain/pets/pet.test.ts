import { createPetSchema } from './pet'

const schema = createPetSchema('2027-01-09')

it.each(['B', 'B'.repeat(40), '🐶'.repeat(40)])('accepts the name %p', (name) => {
  expect(schema.isValidSync({ name })).toBe(true)
})

it('rejects a blank name', () => {
  expect(() => schema.validateSync({ name: '   ' })).toThrow("Enter your pet's name.")
})

it('names the limit for a long name', () => {
  expect(() => schema.validateSync({ name: 'B'.repeat(41) })).toThrow('40 characters')
})

it('names the limit for a long note', () => {
  expect(() => schema.validateSync({ name: 'Biscuit', careNotes: 'a'.repeat(10_001) })).toThrow(
    '10,000 characters',
  )
})
