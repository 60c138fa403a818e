import { sendRequest } from './sendRequest'

test('rejects as unreachable when no response arrives before the timeout', async () => {
  await expect(sendRequest(() => new Promise(() => {}), 1)).rejects.toMatchObject({
    code: 'unreachable',
  })
})

test('maps an error that the SDK throws before it sends the request', async () => {
  const request = sendRequest(() => {
    throw new Error('the client has been terminated')
  })
  await expect(request).rejects.toMatchObject({ name: 'BackendError' })
})
