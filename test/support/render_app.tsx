import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { App } from '@/app/app'
import { createSeededPorts, flushPromises } from './launch_services'

/** Long enough for a toast to appear, and too short for it to leave. */
const FRAME_BUDGET_MS = 50

beforeEach(() => jest.useFakeTimers())

/** Runs `action`, then lets promises, animation frames and renders finish. */
export async function runAndSettle(action = () => undefined) {
  await act(async () => {
    await action()
    await flushPromises()
  })
  await act(() => jest.advanceTimersByTimeAsync(FRAME_BUDGET_MS))
}

/** Renders the whole app, on `options.ports` or on ports seeded from `options`, and returns them. */
export async function renderApp(options = {}) {
  const ports = options.ports ?? (await createSeededPorts(options))
  render(<App ports={ports} />)
  await runAndSettle()
  return ports
}

export function restartApp(ports) {
  screen.unmount()
  return renderApp({ ports })
}

/** A string `name` must match a whole label or text; use a regular expression for a part. */
async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }))
  await runAndSettle()
}

export const pressButton = (name) => pressByRole('button', name)
export const pressTab = (name) => pressByRole('tab', name)
export const pressCheckbox = (name) => pressByRole('checkbox', name)
export const selectOption = (name) => pressByRole('radio', name)
export const toggleSwitch = (name) => pressByRole('switch', name)

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await runAndSettle()
}

export async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label}.*: `))
  fireEvent(screen.getByLabelText('Choose a date'), 'change', date)
  await runAndSettle()
  if (Platform.OS === 'ios') await pressButton('Set date')
}

export async function openPetTab(tabName, petName = 'Biscuit') {
  await pressButton(petName)
  await pressTab(tabName)
}
