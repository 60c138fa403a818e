import { pushPendingChanges } from './pushPendingChanges'

test('resolves when the queue empties during a run that goes on downloading', async () => {
  const status = { pendingCount: 1 }
  const syncEngine = {
    getStatus: () => status,
    subscribe: jest.fn(() => () => {}),
    syncNow: () => new Promise(() => {}),
  }
  const push = pushPendingChanges(syncEngine)
  status.pendingCount = 0
  syncEngine.subscribe.mock.lastCall[0]()
  await expect(push).resolves.toBeUndefined()
})
