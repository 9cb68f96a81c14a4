import { validateReply } from './reply_validation'

const REQUEST = {
  recordIds: ['weight', 'medication', 'visit'],
  payload: {
    weights: [{ index: 0, date: '2027-01-06', grams: 4350 }],
    vaccines: [],
    medications: [{ index: 1, name: 'Ear drops' }],
    visits: [{ index: 2, reason: 'Ear infection' }],
  },
}
const OBSERVATION = 'Weight fell by 7% between June and January.'

function validateText(text, basis = [0, 1, 2]) {
  return validateReply([{ text, basis }], REQUEST)
}

describe('validateReply', () => {
  it.each([
    OBSERVATION,
    'There is a 12% increase in weight since May 2026.',
    'Two of the last three visits were for an ear infection.',
    'Your dog has had ear infections twice, and ear drops are on record.',
  ])('keeps the observation "%s"', (text) => {
    expect(validateText(text)).toHaveLength(1)
  })

  it('maps the real indexes to record ids, once each', () => {
    expect(validateText(OBSERVATION, [2, 0, 2, 99])[0].basis).toEqual(['visit', 'weight'])
  })

  it.each([[[]], [[3]], [[-1, 0.5]]])('drops an insight that cites %j', (basis) => {
    expect(validateText(OBSERVATION, basis)).toEqual([])
  })

  it.each([
    'Your cat has hyperthyroidism.',
    'Your dog has an ear infection.',
    'The weight loss is consistent with kidney disease.',
    'This could be a thyroid problem.',
    'The visits suggest a food intolerance.',
    'She is probably suffering from stress.',
    'Weight loss at this age: DIABETES.',
    'The pattern is a sign of old age.',
    'The weight loss looks like stress.',
    'Your cat seems dehydrated.',
    'Your dog appears to be in pain.',
    'The visits are linked to a poor diet.',
    'The weight loss reflects muscle wasting.',
    'This is a food intolerance.',
    'The pattern is common in cats with bladder stones.',
  ])('drops the diagnosis "%s"', (text) => {
    expect(validateText(text)).toEqual([])
  })

  it.each([
    ['UTI', 'Routine checkup'],
    ['heart trouble', 'Heartworm test'],
  ])('drops the condition "%s", which is only part of a word in "%s"', (condition, reason) => {
    const payload = { ...REQUEST.payload, visits: [{ index: 2, reason }] }
    const reply = [{ text: `The last visit was for ${condition}.`, basis: [2] }]

    expect(validateReply(reply, { ...REQUEST, payload })).toEqual([])
  })

  it.each([
    'Give 5 mg of the medication.',
    'The right amount is 2.5ml.',
    'Increase the ear drops.',
    'Weight is down, so lower the medication.',
    'Half a tablet is enough for this weight.',
    'You should stop the ear drops.',
    'Her weight calls for a higher dose.',
  ])('drops the dosing advice "%s"', (text) => {
    expect(validateText(text)).toEqual([])
  })

  it.each([
    ['a link', 'Read the rest at https://example.com.'],
    ['another language', 'Su gato padece hipertiroidismo.'],
    ['more than 300 characters', OBSERVATION.repeat(8)],
  ])('drops text with %s', (_, text) => {
    expect(validateText(text)).toEqual([])
  })

  it('keeps at most three insights', () => {
    const reply = Array(5).fill({ text: OBSERVATION, basis: [0] })

    expect(validateReply(reply, REQUEST)).toHaveLength(3)
  })
})
