import { createMockConnection } from '../../testing/mockPrinter'
import { createRasterPadding } from './escPos'
import { PrintQueue, WRITE_TIMEOUT_MS } from './printQueue'

function createQueue() {
  const connection = createMockConnection(2)
  const connect = jest.fn(async () => connection)
  const getWrittenBytes = () => [...Buffer.concat(connection.chunks)]
  return { queue: new PrintQueue({ connect }), connect, connection, getWrittenBytes }
}

function buildJob(id: string, bytes = [1, 2, 3, 4, 5]) {
  return { id, deviceId: 'printer', data: [Uint8Array.from(bytes)] }
}

afterEach(() => jest.useRealTimers())

test('writes in chunks of maxWriteSize', async () => {
  const { queue, connection } = createQueue()
  await queue.printJob(buildJob('a'))
  expect(connection.chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3, 4], [5]])
})

test('prints one job at a time', async () => {
  const { queue, getWrittenBytes } = createQueue()
  await Promise.all([
    queue.printJob(buildJob('a', [1, 1, 1])),
    queue.printJob(buildJob('b', [2, 2, 2])),
  ])
  expect(getWrittenBytes()).toEqual([1, 1, 1, 2, 2, 2])
})

test('prints a job once when it is requested again while pending', async () => {
  const { queue, getWrittenBytes } = createQueue()
  await Promise.all([queue.printJob(buildJob('a', [1])), queue.printJob(buildJob('a', [1]))])
  expect(getWrittenBytes()).toEqual([1])
})

test('prints a finished job again', async () => {
  const { queue, getWrittenBytes } = createQueue()
  await queue.printJob(buildJob('a', [1]))
  await queue.printJob(buildJob('a', [1]))
  expect(getWrittenBytes()).toEqual([1, 1])
})

test('reconnects after a failed connection', async () => {
  const { queue, connect, getWrittenBytes } = createQueue()
  connect.mockRejectedValueOnce(new Error('GATT error 133'))
  await queue.printJob(buildJob('a', [1]))
  expect(getWrittenBytes()).toEqual([1])
})

test('rejects as unreachable when every connection fails', async () => {
  const { queue, connect } = createQueue()
  connect.mockRejectedValue(new Error('timeout'))
  await expect(queue.printJob(buildJob('a'))).rejects.toMatchObject({ code: 'unreachable' })
})

test('sends nothing again after a partial write', async () => {
  const { queue, connection } = createQueue()
  connection.write.mockResolvedValueOnce().mockRejectedValueOnce(new Error('disconnected'))
  await expect(queue.printJob(buildJob('a'))).rejects.toMatchObject({ code: 'interrupted' })
  expect(connection.write).toHaveBeenCalledTimes(2)
})

test('pads the job that follows an interrupted one', async () => {
  const { queue, connection, getWrittenBytes } = createQueue()
  connection.write.mockRejectedValueOnce(new Error('disconnected'))
  await Promise.allSettled([queue.printJob(buildJob('a')), queue.printJob(buildJob('b', [7]))])
  expect(getWrittenBytes()).toEqual([...createRasterPadding(), 7])
})

test('disconnects when a write times out', async () => {
  jest.useFakeTimers()
  const { queue, connection } = createQueue()
  connection.write.mockReturnValueOnce(new Promise(() => {}))
  const outcome = queue.printJob(buildJob('a')).catch((error) => error.code)
  await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS)
  expect(await outcome).toBe('interrupted')
  expect(connection.disconnect).toHaveBeenCalled()
})

test('succeeds when only the disconnection fails', async () => {
  const { queue, connection } = createQueue()
  connection.disconnect.mockRejectedValue(new Error('not connected'))
  await expect(queue.printJob(buildJob('a'))).resolves.toBeUndefined()
})
