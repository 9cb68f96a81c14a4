import { fireEvent, render, screen } from '@testing-library/react-native'
import { setTimeZone } from '../../../test/support/time_zone'
import { NativeDatePicker } from './native_date_picker'

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker')

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  const onChange = jest.fn()

  beforeEach(() => {
    setTimeZone(timeZone)
    render(<NativeDatePicker label="Date" value="2026-03-01" onChange={onChange} />)
  })

  it('opens on the same local day (F1)', () => {
    expect(screen.getByLabelText('Date')).toHaveProp('value', new Date(2026, 2, 1, 12))
  })

  it.each([0, 23])('reports the local day of a selection at %i:00 (F1)', (hour) => {
    fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, new Date(2026, 2, 2, hour))

    expect(onChange).toHaveBeenLastCalledWith('2026-03-02')
  })
})
