// Drives the selling screens in screen tests, and reads what they stored.

import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native'
import { readStoredCart } from '../lib/database/queries/drafts'
import { readSalesLogPage } from '../lib/database/queries/salesLog'
import { pressButton } from './screenSteps'

export function findTile(productName) {
  return screen.findByRole('button', { name: new RegExp(`^${productName}, `) })
}

export async function pressTile(productName) {
  await fireEventAsync.press(await findTile(productName))
}

export function findCartTotal(amountText) {
  return screen.findByLabelText(`Total ${amountText} ₫`)
}

/** Returns the props of the camera view, once it is mounted. */
export async function openScanner(device) {
  await pressButton('Scan barcode')
  await waitFor(() => expect(device.scanner.ScannerView).toHaveBeenCalled())
  return getScannerProps(device)
}

export function getScannerProps(device) {
  return device.scanner.ScannerView.mock.lastCall[0]
}

export function detectCodes(device, ...codes) {
  return act(async () => getScannerProps(device).onCodes(codes))
}

export function readCart(context) {
  return context.database.read(readStoredCart)
}

/** Returns the invoice views, newest first. */
export async function readSales(context) {
  return (await context.database.read((reader) => readSalesLogPage(reader, {}, null))).items
}

/** Presses Complete and returns the view of the invoice once it is on screen. */
export async function completeSaleOnScreen(context) {
  await pressButton('Complete')
  await screen.findByRole('button', { name: 'Next sale' })
  return (await readSales(context))[0]
}
