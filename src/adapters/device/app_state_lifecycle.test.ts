import { AppState } from 'react-native'
import { appStateLifecycle } from './app_state_lifecycle'

function emitStatus(status) {
  const [, handleChange] = AppState.addEventListener.mock.lastCall
  handleChange(status)
}

it('does not report a system prompt as the background', () => {
  const listener = jest.fn()
  appStateLifecycle.onBackground(listener)

  emitStatus('inactive')

  expect(listener).not.toHaveBeenCalled()
})

it("overflows Hermes's time zone cache before it reports the foreground (F4)", () => {
  const getOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset')
  const countLookups = jest.fn(() => getOffset.mock.calls.length)
  appStateLifecycle.onForeground(countLookups)

  emitStatus('active')

  expect(countLookups).toHaveLastReturnedWith(33)
})
