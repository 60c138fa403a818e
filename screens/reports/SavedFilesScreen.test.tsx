import { screen } from '@testing-library/react-native'
import { createMockServices } from '../../testing/mockServices'
import { renderScreen } from '../../testing/renderScreen'
import { pressButton } from '../../testing/screenSteps'
import { actAsStaff, openTestStore } from '../../testing/testStore'

const FILE = { uri: 'file:///report.pdf', name: 'report.pdf', byteCount: 2000, modifiedAt: 1 }

function renderWithFile(context) {
  const services = createMockServices()
  services.device.files.listExports.mockResolvedValue([FILE])
  return renderScreen(context, 'SavedFiles', { services })
}

test('removes a deleted file from the list', async () => {
  const { device } = await renderWithFile(await openTestStore())
  await pressButton(/report\.pdf/)
  await pressButton('Delete file')
  device.files.listExports.mockResolvedValue([])
  await pressButton('Delete')
  expect(await screen.findByText('Files that you export are kept here')).toBeOnTheScreen()
  expect(device.files.deleteExport).toHaveBeenCalledWith(FILE)
})

test('lists no file for staff', async () => {
  const { device } = await renderWithFile(actAsStaff(await openTestStore()))
  await screen.findByText('Only the Owner can open exported files')
  expect(device.files.listExports).not.toHaveBeenCalled()
})
