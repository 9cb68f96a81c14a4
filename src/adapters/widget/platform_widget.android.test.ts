import { AppRegistry } from 'react-native'
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget'
import { createDeviceFakes } from '../../../test/fakes/device_fakes'
import { listTapAreas, listTexts } from '../../../test/support/android_widget_tree'
import { flushPromises } from '../../../test/support/launch_services'
import { setTimeZone } from '../../../test/support/time_zone'
import { buildSnapshotDueOn, FULL_SNAPSHOT } from '../../../test/support/widget_states'
import { registerAndroidWidgetTask, SNAPSHOT_KEY } from './android_widget_task'
import { createWidgetAdapters } from './widget_adapters'

jest.mock('@react-native-async-storage/async-storage', () => ({}))
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({ AndroidWidget: {} }))

const SCHEME = 'tailkeep-preview'
const WIDGET_INFO = { widgetName: 'ComingUpWidget', widgetId: 7, width: 320, height: 180 }

function createWidget(deviceOptions) {
  Object.assign(AndroidWidget, {
    drawWidgetById: jest.fn(),
    getWidgetInfo: async () => [WIDGET_INFO, { ...WIDGET_INFO, widgetId: 8 }],
    requestPinWidget: jest.fn(async () => true),
  })
  const device = createDeviceFakes(deviceOptions)
  return { device, ...createWidgetAdapters(device, { scheme: SCHEME }) }
}

function getDrawnTree() {
  return AndroidWidget.drawWidgetById.mock.lastCall[0].light
}

/** Runs the task as Android does while the app is closed, and returns the text that it draws. */
async function runHeadlessTask(device, widgetAction = 'WIDGET_UPDATE') {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation()
  registerAndroidWidgetTask(device, SCHEME)
  const [, provideTask] = registerTask.mock.lastCall
  await flushPromises()
  AndroidWidget.drawWidgetById.mockClear()
  await provideTask()({ ...WIDGET_INFO, widgetAction })
  return listTexts(getDrawnTree())
}

describe('a write', () => {
  it('redraws every placed widget', async () => {
    await createWidget().widgetStore.write(FULL_SNAPSHOT)

    expect(AndroidWidget.drawWidgetById.mock.calls.map(([, , id]) => id)).toEqual([7, 8])
  })

  it("links with the build variant's scheme", async () => {
    await createWidget().widgetStore.write(FULL_SNAPSHOT)

    expect(listTapAreas(getDrawnTree())).toContainEqual({
      url: 'tailkeep-preview://emergency',
      label: 'SOS, open Emergency',
    })
  })

  it('rejects when the snapshot cannot be stored', async () => {
    const { device, widgetStore } = createWidget()
    device.storage.failsWrites = true

    await expect(widgetStore.write(FULL_SNAPSHOT)).rejects.toThrow('write failure')
  })
})

describe('the headless task', () => {
  it.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])(
    'draws from the snapshot alone on %s',
    async (action) => {
      const { device, widgetStore } = createWidget()
      await widgetStore.write(FULL_SNAPSHOT)

      expect(await runHeadlessTask(device, action)).toContain('Thyroid refill')
    },
  )

  it('asks to open the app before the first launch', async () => {
    expect(await runHeadlessTask(createWidget().device)).toContain('Open Tailkeep')
  })

  it('offers a refresh when the snapshot is corrupt', async () => {
    const { device } = createWidget()
    await device.storage.setItem(SNAPSHOT_KEY, '{"formatVersion":1,"ite')

    expect(await runHeadlessTask(device)).toContain('Tap to refresh')
  })

  it('offers a refresh when storage cannot be read', async () => {
    const { device } = createWidget()
    device.storage.failsReads = true

    expect(await runHeadlessTask(device)).toContain('Tap to refresh')
  })

  it.each([
    ['2027-03-27', 23, 'Tomorrow'],
    ['2027-03-28', 0, 'Today'],
    ['2027-03-28', 23, 'Today'],
    ['2027-03-29', 0, '1 day overdue'],
    ['2027-06-26', 0, '90 days overdue'],
  ])(
    'at %s %i:00 labels an item due on a daylight saving change "%s" (F14)',
    async (date, hour, expectedLabel) => {
      setTimeZone('Europe/Berlin')
      const { device, widgetStore } = createWidget({ today: '2027-03-27' })
      await widgetStore.write(buildSnapshotDueOn('2027-03-28'))

      device.clock.advanceTo(date, hour)

      expect(await runHeadlessTask(device)).toContain(expectedLabel)
    },
  )
})

it("asks the launcher to add the app's widget", async () => {
  await createWidget().widgetHost.requestPin()

  expect(AndroidWidget.requestPinWidget).toHaveBeenCalledWith('ComingUpWidget')
})
