import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { UiProviders } from '../../components/UiProviders'
import { createI18n } from '../i18n/createI18n'
import { AndroidDatePicker } from './AndroidDatePicker'
import { IosDatePicker } from './IosDatePicker'
import type { DatePickerProps } from './types'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

const PICKED_VALUE = new Date(2027, 0, 5, 23, 30)
const PICK_EVENT = { nativeEvent: { timestamp: PICKED_VALUE.getTime(), utcOffset: 0 } }

function buildProps(): DatePickerProps {
  const dates = { date: '2027-01-10', maximumDate: '2027-01-11' }
  return { title: 'Date', ...dates, onPick: jest.fn(), onCancel: jest.fn() }
}

beforeEach(() => jest.clearAllMocks())

describe('AndroidDatePicker', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]

  test('opens on the date and allows the whole of the maximum date', () => {
    render(<AndroidDatePicker {...buildProps()} />)
    expect(getDialogOptions()).toMatchObject({
      value: new Date(2027, 0, 10),
      maximumDate: new Date(2027, 0, 11, 23, 59, 59, 999),
    })
  })

  test('reports the picked date in the time zone of the device', () => {
    const props = buildProps()
    render(<AndroidDatePicker {...props} />)
    getDialogOptions()?.onValueChange?.(PICK_EVENT, PICKED_VALUE)
    expect(props.onPick).toHaveBeenCalledWith('2027-01-05')
  })

  test('does not reopen the dialog when its callbacks change', () => {
    render(<AndroidDatePicker {...buildProps()} />)
    screen.rerender(<AndroidDatePicker {...buildProps()} />)
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
  })
})

test('IosDatePicker reports the picked date only on Done', async () => {
  const props = buildProps()
  render(
    <UiProviders i18n={createI18n('en')}>
      <IosDatePicker {...props} />
    </UiProviders>,
  )
  const doneButton = await screen.findByRole('button', { name: 'Done' })
  const calendarProps = jest.mocked(DateTimePicker).mock.lastCall?.[0]
  await act(async () => calendarProps?.onValueChange?.(PICK_EVENT, PICKED_VALUE))
  expect(props.onPick).not.toHaveBeenCalled()
  fireEvent.press(doneButton)
  expect(props.onPick).toHaveBeenCalledWith('2027-01-05')
})
