import { createMemoryStorage } from '../../testing/memoryStorage'
import { createMockDevice } from '../../testing/mockServices'
import { createUserFiles } from './userFiles'

async function exportAsFirstUser() {
  const { files } = createMockDevice()
  const storage = createMemoryStorage()
  const file = await createUserFiles(files, storage, 'first').saveExport('a.pdf', new Uint8Array())
  files.listExports.mockResolvedValue([file])
  return { file, listExports: (userId) => createUserFiles(files, storage, userId).listExports() }
}

test('a user’s export is listed for them', async () => {
  const { file, listExports } = await exportAsFirstUser()
  expect(await listExports('first')).toEqual([file])
})

test('a user’s export is not listed for a second user of the device', async () => {
  const { listExports } = await exportAsFirstUser()
  expect(await listExports('second')).toEqual([])
})
