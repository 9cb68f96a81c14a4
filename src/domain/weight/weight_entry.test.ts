import { createWeightSchema } from './weight_entry'

const schema = createWeightSchema('2027-01-09', 'en-US')

function buildValues(weight) {
  return { date: '2027-01-09', unit: 'kg', weight }
}

it.each(['10 g', '150'])('accepts the limit %p', (weight) => {
  expect(schema.isValidSync(buildValues(weight))).toBe(true)
})

it.each(['9 g', '150.001', '0'])('names the limits for %p', (weight) => {
  expect(() => schema.validateSync(buildValues(weight))).toThrow('between 10 g and 150 kg')
})
