import { buildIndex, buildVaccine, buildVet, buildVisit } from '../../../test/support/builders'
import { getTimeline } from './timeline'
import { filterTimeline } from './timeline_search'

const vet = buildVet({ name: 'Dr. Muñoz' })
const visit = buildVisit({
  reason: 'Ear infection',
  notes: 'Won’t eat (since Monday)',
  vetId: vet.id,
})
const entries = getTimeline(buildIndex([visit, buildVaccine()]), 'biscuit', '2027-01-09')

it.each(['EAR', ' infection  ear ', "won't", '(since', 'munoz', 'ear muñoz'])(
  'finds the visit by %p',
  (query) => {
    expect(filterTimeline(entries, { type: 'all', query }, [vet])).toMatchObject([
      { record: visit },
    ])
  },
)

it('treats pattern characters as text', () => {
  expect(filterTimeline(entries, { type: 'all', query: '.*' }, [vet])).toEqual([])
})
