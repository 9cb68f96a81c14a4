import { buildMedication, buildPet, buildVaccine } from '../../../test/support/builders'
import {
  buildSnapshot,
  buildSnapshotDueOn,
  describeWidgetOn,
  FULL_SNAPSHOT,
} from '../../../test/support/widget_states'
import { describeWidget } from './widget_content'

it('gives each row its urgency', () => {
  const { rows } = describeWidgetOn(FULL_SNAPSHOT)

  expect(rows.map(({ urgency }) => urgency)).toEqual(['overdue', 'soon', 'later'])
})

it('spells out the date behind a relative label only', () => {
  const { rows } = describeWidgetOn(FULL_SNAPSHOT)

  expect(rows.map(({ dateLabel }) => dateLabel)).toEqual(['Wed, Jan 6', 'Wed, Jan 13', ''])
})

it("formats dates in the device's locale", () => {
  const { rows } = describeWidget(FULL_SNAPSHOT, { today: '2027-01-09', locale: 'en-GB' })

  expect(rows[2].dueLabel).toBe('18 Mar')
})

it('does not ask for a new pet after the only one has died', () => {
  const snapshot = buildSnapshot([buildPet({ deceasedOn: '2026-12-20' }), buildVaccine()])

  expect(describeWidgetOn(snapshot).detail).toBe('Nothing is due')
})

it.each([
  ['0', ['2027-01-17']],
  ['2', ['2027-01-01', '2027-01-16', '2027-01-17']],
  ['3', ['2027-01-10', '2027-01-11', '2027-01-12', '2027-01-17']],
  ['3+', ['2027-01-10', '2027-01-11', '2027-01-12', '2027-01-16']],
])('counts %s urgent items among %j', (expectedCount, dueDates) => {
  const { urgentCount } = describeWidgetOn(buildSnapshotDueOn(...dueDates))

  expect(urgentCount.title).toBe(expectedCount)
})

describe('a medication that ends while the app is closed', () => {
  const buildCourse = () => buildMedication({ refillOn: '2027-01-13', endOn: '2027-01-20' })

  it('keeps its refill on its last day', () => {
    const { rows } = describeWidgetOn(buildSnapshot([buildPet(), buildCourse()]), '2027-01-20')

    expect(rows.map(({ title }) => title)).toEqual(['Apoquel refill'])
  })

  it('loses its refill on the next day (F9)', () => {
    const content = describeWidgetOn(buildSnapshot([buildPet(), buildCourse()]), '2027-01-21')

    expect(content.title).toBe('All caught up')
  })

  it('leaves no claim that nothing else is due when a fourth reminder exists', () => {
    const vaccines = ['Rabies', 'DHPP', 'Lyme'].map((name) => buildVaccine({ name }))
    const snapshot = buildSnapshot([buildPet(), buildCourse(), ...vaccines])

    expect(describeWidgetOn(snapshot, '2027-01-21').footnote).toBe('')
  })

  it('asks to open the app when only reminders outside the snapshot remain', () => {
    const courses = [buildCourse(), buildCourse(), buildCourse()]
    const snapshot = buildSnapshot([buildPet(), ...courses, buildVaccine()])

    expect(describeWidgetOn(snapshot, '2027-01-21').title).toBe('Open Tailkeep')
  })
})
