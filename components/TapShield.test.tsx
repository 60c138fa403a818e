import { act, render, screen } from '@testing-library/react-native'
import { TapShieldProvider, useTapShield } from './TapShield'

jest.unmock('./TapShield')

function ShieldedContent() {
  useTapShield()
  return null
}

function renderShieldedContent() {
  render(<ShieldedContent />, { wrapper: TapShieldProvider })
}

/** The shield is the only view that is rendered. */
function isBlockingTaps() {
  return screen.toJSON() !== null
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('blocks taps when its content mounts', () => {
  renderShieldedContent()

  expect(isBlockingTaps()).toBe(true)
})

test('stops blocking taps after the interval of a double tap', () => {
  renderShieldedContent()

  act(() => jest.advanceTimersByTime(300))

  expect(isBlockingTaps()).toBe(false)
})

test('blocks taps again when its content unmounts', () => {
  renderShieldedContent()
  act(() => jest.advanceTimersByTime(300))

  screen.rerender(<></>)

  expect(isBlockingTaps()).toBe(true)
})
