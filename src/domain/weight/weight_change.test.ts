import { describeWeightChange } from './weight_change'

it("gives a small animal's loss as a percentage (F13)", () => {
  expect(describeWeightChange(34, 30, 'kg', 'en-US')).toBe('Down 4 g (11.8%)')
})

it('shows a difference of a few grams in grams', () => {
  expect(describeWeightChange(12_400, 12_404, 'kg', 'en-US')).toBe('Up 4 g')
})

it('reports equal weights as no change', () => {
  expect(describeWeightChange(4350, 4350, 'kg', 'en-US')).toBe('No change')
})
