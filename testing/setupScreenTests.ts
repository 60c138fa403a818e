// Replaces native modules with the mocks that their libraries publish.

import { notifyManager } from '@tanstack/react-query'
import { act, configure } from '@testing-library/react-native'

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
// A list has no size under Jest, so it is given a phone's.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 60 }),
}))
// The app loads the icon font before it renders, so an icon never waits for it.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}))
// A fired event ignores views above its target, so the shield would only add a timer outside act().
jest.mock('../components/TapShield', () => ({
  ...jest.requireActual('../components/TapShield'),
  useTapShield: () => {},
}))

configure({ asyncUtilTimeout: 15_000 })

// React Query notifies its observers from a timer, outside the test's own act() calls.
notifyManager.setNotifyFunction((notify) => act(notify))

// FlashList finishes its layout in an animation frame, also outside those calls.
const requestFrame = globalThis.requestAnimationFrame
globalThis.requestAnimationFrame = (callback) => requestFrame((time) => act(() => callback(time)))
