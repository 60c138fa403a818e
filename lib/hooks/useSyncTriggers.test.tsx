import { renderHook } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { createMockServices, createMockSyncEngine } from '../../testing/mockServices'
import { ServicesProvider } from '../services'
import { useSyncTriggers } from './useSyncTriggers'

function renderTriggers() {
  const services = createMockServices()
  const engine = createMockSyncEngine()
  const { unmount } = renderHook(() => useSyncTriggers(engine), {
    wrapper: ({ children }) => <ServicesProvider value={services}>{children}</ServicesProvider>,
  })
  return { syncNow: engine.syncNow, network: services.device.network, unmount }
}

beforeEach(() => {
  jest.useFakeTimers()
  AppState.currentState = 'active'
})
afterEach(() => jest.useRealTimers())

test('syncs on mount and then every 60 s', () => {
  const { syncNow } = renderTriggers()
  jest.advanceTimersByTime(120_000)
  expect(syncNow).toHaveBeenCalledTimes(3)
})

test('does not poll in the background', () => {
  const { syncNow } = renderTriggers()
  AppState.currentState = 'background'
  jest.advanceTimersByTime(120_000)
  expect(syncNow).toHaveBeenCalledTimes(1)
})

test('syncs on returning to the foreground', () => {
  const { syncNow } = renderTriggers()
  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall
  onAppStateChange('active')
  expect(syncNow).toHaveBeenCalledTimes(2)
})

test('syncs on reconnection', () => {
  const { syncNow, network } = renderTriggers()
  const [onConnectivityChange] = network.subscribeToConnectivity.mock.lastCall
  onConnectivityChange(true)
  expect(syncNow).toHaveBeenCalledTimes(2)
})

test('stops polling on unmount', () => {
  const { syncNow, unmount } = renderTriggers()
  unmount()
  jest.advanceTimersByTime(120_000)
  expect(syncNow).toHaveBeenCalledTimes(1)
})
