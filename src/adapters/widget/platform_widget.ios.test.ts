import { Asset } from 'expo-asset'
import { Directory, File, Paths } from 'expo-file-system'
import ExpoWidgets from 'expo-widgets/build/ExpoWidgets'
import { createDeviceFakes } from '../../../test/fakes/device_fakes'
import {
  buildSnapshot,
  buildSnapshotDueOn,
  FULL_SNAPSHOT,
} from '../../../test/support/widget_states'
import { createWidgetAdapters } from './widget_adapters'

jest.mock('expo-widgets/build/ExpoWidgets', () => ({ widgetsDirectory: 'file:///group/widgets/' }))

function createWidget() {
  const timelines = {}
  ExpoWidgets.Widget = jest.fn((name) => ({
    updateTimeline(entries) {
      timelines[name] = entries
    },
  }))
  new Directory(ExpoWidgets.widgetsDirectory).create({ intermediates: true, overwrite: true })
  const bundledImage = new File(Paths.cache, 'artwork.png')
  bundledImage.write('PNG')
  jest.spyOn(Asset, 'fromModule').mockReturnValue({
    hash: 'a1',
    downloadAsync: async () => ({ localUri: bundledImage.uri }),
  })
  const { widgetStore } = createWidgetAdapters(createDeviceFakes(), { scheme: 'tailkeep-preview' })
  return { widgetStore, timelines, bundledImage }
}

function listLeafValues(value) {
  return value instanceof Object ? Object.values(value).flatMap(listLeafValues) : [value]
}

it('schedules a home screen label for each midnight (F14)', async () => {
  const { widgetStore, timelines } = createWidget()

  await widgetStore.write(buildSnapshotDueOn('2027-01-10'))

  const entries = timelines.ComingUpWidget.slice(0, 3)
  expect(entries.map(({ timestamp, props }) => [timestamp, props.rows[0].dueLabel])).toEqual([
    [Date.parse('2027-01-09T12:00-05:00'), 'Tomorrow'],
    [Date.parse('2027-01-10T00:00-05:00'), 'Today'],
    [Date.parse('2027-01-11T00:00-05:00'), '1 day overdue'],
  ])
})

it('schedules a lock screen label for each midnight (F14)', async () => {
  const { widgetStore, timelines } = createWidget()

  await widgetStore.write(buildSnapshotDueOn('2027-01-10'))

  const labels = timelines.NextDueWidget.map(({ props }) => props.rectangular.details[1])
  expect(labels.slice(0, 3)).toEqual(['Tomorrow', 'Today', '1 day overdue'])
})

it.each([
  ['a list', FULL_SNAPSHOT],
  ['a message', buildSnapshot([])],
])('passes only values that a property list can hold for %s', async (_name, snapshot) => {
  const { widgetStore, timelines } = createWidget()

  await widgetStore.write(snapshot)

  const types = new Set(listLeafValues(timelines).map((value) => typeof value))
  expect(types).toEqual(new Set(['number', 'string']))
})

it("links with the build variant's scheme", async () => {
  const { widgetStore, timelines } = createWidget()

  await widgetStore.write(FULL_SNAPSHOT)

  expect(timelines.ComingUpWidget[0].props.sos.url).toBe('tailkeep-preview://emergency')
})

it('copies the artwork that a row names into the App Group', async () => {
  const { widgetStore, timelines } = createWidget()

  await widgetStore.write(FULL_SNAPSHOT)

  const { uri, exists } = new File(timelines.ComingUpWidget[0].props.rows[0].avatar.imageUri)
  expect({ uri, exists }).toEqual({ uri: 'file:///group/widgets/dog-a1.png', exists: true })
})

describe('when the artwork cannot be copied', () => {
  it('still updates the timeline', async () => {
    const { widgetStore, timelines, bundledImage } = createWidget()
    bundledImage.delete()

    await Promise.allSettled([widgetStore.write(FULL_SNAPSHOT)])

    expect(timelines.ComingUpWidget[0].props.rows).toHaveLength(3)
  })

  it('rejects, so that the write is retried', async () => {
    const { widgetStore, bundledImage } = createWidget()
    bundledImage.delete()

    await expect(widgetStore.write(FULL_SNAPSHOT)).rejects.toThrow()
  })
})
