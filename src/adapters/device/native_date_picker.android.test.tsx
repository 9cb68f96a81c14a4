import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render, screen } from '@testing-library/react-native'
import { NativeDatePicker } from './native_date_picker'

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

const onChange = jest.fn()

beforeEach(() => {
  jest.clearAllMocks()
  render(<NativeDatePicker value="2026-03-01" onChange={onChange} />)
})

it('reports the selected day', () => {
  const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall

  onValueChange({}, new Date(2026, 2, 2, 12))

  expect(onChange).toHaveBeenCalledWith('2026-03-02')
})

it('does not reset the open dialog when its parent renders again', () => {
  screen.rerender(<NativeDatePicker value="2026-03-01" onChange={jest.fn()} />)

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
})

it('closes the dialog when it unmounts', () => {
  screen.unmount()

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(1)
})
