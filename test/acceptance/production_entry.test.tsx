import '../support/native_module_mocks'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { render, screen } from '@testing-library/react-native'
import { getAllScheduledNotificationsAsync, system } from 'expo-notifications'
import ExpoWidgets from 'expo-widgets/build/ExpoWidgets'
import { AppRegistry, Platform } from 'react-native'
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget'
import { fillField, pressButton, pressTab, runAndSettle, selectOption } from '../support/render_app'

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation()
const logWarning = jest.spyOn(console, 'warn')
const sendRequest = jest.spyOn(globalThis, 'fetch').mockImplementation()

jest.requireActual('../../index')
const RootComponent = registerComponent.mock.lastCall[1]()

async function launchApp() {
  render(<RootComponent />)
  await runAndSettle()
}

describe('saving a vaccine through the production entry', () => {
  beforeEach(async () => {
    system.reset()
    await AsyncStorage.clear()
    await launchApp()
    await pressButton('Accept and continue')
    await pressButton('Add pet')
    await fillField('Name', 'Biscuit')
    await pressButton('Save pet')
    await pressTab('Vaccines')
    await pressButton('Add vaccine')
    await selectOption('Rabies')
    await selectOption('1 year')
    await pressButton('Save vaccine')
  })

  it('keeps it across a restart', async () => {
    screen.unmount()

    await launchApp()

    expect(screen.getByRole('button', { name: 'Biscuit' })).toHaveTextContent(/Rabies/)
  })

  it('schedules its two system notifications', async () => {
    expect(await getAllScheduledNotificationsAsync()).toHaveLength(2)
  })

  it("sends it to the platform's widget", () => {
    const updateWidget =
      Platform.OS === 'ios' ? ExpoWidgets.updateTimeline : AndroidWidget.drawWidgetById

    expect(JSON.stringify(updateWidget.mock.lastCall)).toContain('Rabies')
  })

  it('reports no error from any adapter', () => {
    expect(logWarning).not.toHaveBeenCalled()
  })

  it('makes no network request', () => {
    expect(sendRequest).not.toHaveBeenCalled()
  })
})
