import { buildMedication, buildPet } from '../../../test/support/builders'
import {
  buildSnapshot,
  buildSnapshotDueOn,
  FULL_SNAPSHOT,
} from '../../../test/support/widget_states'
import { parseWidgetSnapshot } from './widget_snapshot'

describe('createWidgetSnapshot', () => {
  it('keeps the three earliest items, overdue first', () => {
    const { items } = buildSnapshotDueOn('2027-03-01', '2027-01-02', '2027-05-01', '2027-01-20')

    expect(items.map(({ dueOn }) => dueOn)).toEqual(['2027-01-02', '2027-01-20', '2027-03-01'])
  })

  it('holds none of the health details or the photo', () => {
    const pet = buildPet({
      microchipNo: 'secret',
      allergies: 'secret',
      photoPath: 'files/secret.jpg',
    })
    const medication = buildMedication({ dose: 'secret', refillOn: '2027-01-13' })

    expect(JSON.stringify(buildSnapshot([pet, medication]))).not.toContain('secret')
  })
})

describe('parseWidgetSnapshot', () => {
  it.each([
    ['three items', FULL_SNAPSHOT],
    ['no pets', buildSnapshot([])],
  ])('reads back a snapshot with %s', (_name, snapshot) => {
    expect(parseWidgetSnapshot(JSON.stringify(snapshot))).toEqual(snapshot)
  })

  it('reports an absent value as missing', () => {
    expect(parseWidgetSnapshot(null)).toBe('missing')
  })

  it.each([
    '',
    'null',
    '[]',
    '{}',
    '{"formatVersion":1,"ite',
    JSON.stringify({ ...buildSnapshot([]), formatVersion: 2 }),
  ])('reports %j as unreadable', (json) => {
    expect(parseWidgetSnapshot(json)).toBe('unreadable')
  })

  it.each([
    { dueOn: '2027-02-30' },
    { title: 7 },
    { kind: 'grooming' },
    { avatar: undefined },
    { avatar: { species: 'horse', avatarColor: 'mint' } },
  ])('reports an item with %p as unreadable', (fields) => {
    const snapshot = { ...FULL_SNAPSHOT, items: [{ ...FULL_SNAPSHOT.items[0], ...fields }] }

    expect(parseWidgetSnapshot(JSON.stringify(snapshot))).toBe('unreadable')
  })
})
