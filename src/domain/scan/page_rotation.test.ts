import { toUprightPage } from './page_rotation'

const UPRIGHT_BOX = { x: 0.125, y: 0.25, width: 0.5, height: 0.0625 }

const buildLine = (angle, box = UPRIGHT_BOX, text = 'Rabies certificate') => ({
  text,
  confidence: 1,
  angle,
  box,
})

describe('toUprightPage', () => {
  it.each([
    [-2, UPRIGHT_BOX],
    [88, { x: 0.6875, y: 0.125, width: 0.0625, height: 0.5 }],
    [179, { x: 0.375, y: 0.6875, width: 0.5, height: 0.0625 }],
    [-179, { x: 0.375, y: 0.6875, width: 0.5, height: 0.0625 }],
    [-91, { x: 0.25, y: 0.375, width: 0.0625, height: 0.5 }],
  ])('returns the upright box of a line at %d degrees', (angle, box) => {
    expect(toUprightPage([buildLine(angle, box)]).lines[0].box).toEqual(UPRIGHT_BOX)
  })

  it('ignores short sideways text in a margin', () => {
    const marginLine = buildLine(90, UPRIGHT_BOX, 'Form 51')

    expect(toUprightPage([marginLine, marginLine, buildLine(0)]).rotation).toBe(0)
  })

  it('treats a page without text as upright', () => {
    expect(toUprightPage([])).toEqual({ rotation: 0, lines: [] })
  })
})
