// What the app needs from the phone. The entry point supplies the implementations.

import type { ComponentType } from 'react'
import type { GetRandomBytes } from '../domain/randomText'
import type { BluetoothPrinters } from './printerTypes'

export type SecureStorage = {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

/** Files in the cache directory, which a backup never restores. */
export type InstallMarkers = {
  hasMarker(name: string): Promise<boolean>
  createMarker(name: string): Promise<void>
}

export type GoogleSignIn = {
  /** Shows the account chooser. Resolves to null when the user cancels it. */
  requestIdToken(): Promise<string | null>
  signOut(): Promise<void>
}

export type ScannerViewProps = {
  isTorchOn: boolean
  /** Called repeatedly for as long as the codes are in view. */
  onCodes(codes: string[]): void
  onError(error: unknown): void
}

export type Scanner = {
  /** Resolves to whether the camera may be used. */
  requestPermission(): Promise<boolean>
  /** Fills its parent with the camera preview. */
  ScannerView: ComponentType<ScannerViewProps>
}

/** The picker is shown while it is mounted. Dates are `YYYY-MM-DD`. */
export type DatePickerProps = {
  title: string
  date: string
  maximumDate?: string
  onPick(date: string): void
  onCancel(): void
}

export type SavedFile = { uri: string; name: string; byteCount: number; modifiedAt: number }
export type PickedFile = { name: string; byteCount: number; readBytes(): Promise<Uint8Array> }

export type Files = {
  /** Saves into the app's exports directory, replacing a file of the same name. */
  saveExport(name: string, bytes: Uint8Array): Promise<SavedFile>
  /** Saves into the cache directory, for a file that is only shared. */
  saveTemporary(name: string, bytes: Uint8Array): Promise<SavedFile>
  listExports(): Promise<SavedFile[]>
  deleteExport(file: SavedFile): Promise<void>
  /** Shows the document picker. Resolves to null when the user cancels it. */
  pickSpreadsheet(): Promise<PickedFile | null>
  /** Renders `html` on A4 pages. */
  renderPdf(html: string): Promise<Uint8Array>
}

export type Sharing = {
  shareFile(file: SavedFile): Promise<void>
  shareText(text: string): Promise<void>
  canSendMail(): Promise<boolean>
  composeMail(mail: { subject: string; body: string; attachments: SavedFile[] }): Promise<void>
  callPhoneNumber(phoneNumber: string): Promise<void>
}

export type Notifications = {
  /** Prompts only if the user has not decided yet. `channelName` appears in Android's settings. */
  requestPermission(channelName: string): Promise<boolean>
  showNotification(notification: { title: string; body: string }): Promise<void>
}

export type Haptics = { playTap(): void; playSuccess(): void; playWarning(): void }

export type Network = {
  /** Returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void
}

export type DeviceLocale = { languageCode: string; currencyCode: string | null; timeZone: string }

export type Device = {
  DatePicker: ComponentType<DatePickerProps>
  files: Files
  getLocale(): DeviceLocale
  getRandomBytes: GetRandomBytes
  googleSignIn: GoogleSignIn
  haptics: Haptics
  installMarkers: InstallMarkers
  network: Network
  notifications: Notifications
  openAppSettings(): Promise<void>
  printers: BluetoothPrinters
  restartApp(): Promise<void>
  scanner: Scanner
  secureStorage: SecureStorage
  sharing: Sharing
}
