import { expect, test } from './support'

test('the Offline switch disconnects the app', async ({ createStore, openDevice, t }) => {
  const device = await openDevice(await createStore())
  const { page } = device

  await device.openDevPanel()
  await page.getByRole('switch', { name: 'Offline' }).click()
  await device.closeDevPanel()
  await device.restart()

  await expect(page.getByRole('button', { name: t('sync.state.offline') })).toBeVisible()
})
