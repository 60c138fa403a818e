// The user's actions in screen tests. Each waits for its control and for the updates that it causes.

import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native'

/** Does not wait for long work that the press starts, such as a print job. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name })
  await act(async () => {
    fireEvent.press(button)
  })
}

/** Both presses happen before the screen can render the result of the first. */
export async function pressButtonTwice(name) {
  const button = await screen.findByRole('button', { name })
  await act(async () => {
    fireEvent.press(button)
    fireEvent.press(button)
  })
}

export async function selectOption(name) {
  await fireEventAsync.press(await screen.findByRole('radio', { name }))
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text)
}

/** Opens the date picker with the button `name` and picks the business date `date`. */
export async function pickDate(device, name, date) {
  await pressButton(name)
  await act(async () => device.DatePicker.mock.lastCall[0].onPick(date))
}
