// Services made of Jest mocks, for screen tests.

import { randomBytes } from 'node:crypto'
import { createMemoryInstallMarkers, createMemorySecureStorage } from './memoryDevice'
import { createMemoryStorage } from './memoryStorage'

const mockAsync = (result?) => jest.fn(async () => result)
const mockSave = () =>
  jest.fn(async (name, bytes) => ({
    uri: `file:///${name}`,
    name,
    byteCount: bytes.length,
    modifiedAt: 0,
  }))

/** `DatePicker` and `ScannerView` draw nothing. Drive them through the props of their last call. */
export function createMockDevice() {
  return {
    DatePicker: jest.fn(() => null),
    files: {
      saveExport: mockSave(),
      saveTemporary: mockSave(),
      listExports: mockAsync([]),
      deleteExport: mockAsync(),
      pickSpreadsheet: mockAsync(null),
      renderPdf: jest.fn(async (html) => Buffer.from(html)),
    },
    getLocale: jest.fn(() => ({
      languageCode: 'en',
      currencyCode: 'VND',
      timeZone: 'Asia/Ho_Chi_Minh',
    })),
    getRandomBytes: randomBytes,
    googleSignIn: { requestIdToken: mockAsync('id-token'), signOut: mockAsync() },
    haptics: { playTap: jest.fn(), playSuccess: jest.fn(), playWarning: jest.fn() },
    installMarkers: createMemoryInstallMarkers(),
    network: { subscribeToConnectivity: jest.fn(() => () => {}) },
    notifications: { requestPermission: mockAsync(true), showNotification: mockAsync() },
    openAppSettings: mockAsync(),
    printers: {
      requestAvailability: mockAsync('ready'),
      startScan: jest.fn(() => () => {}),
      connect: jest.fn(),
    },
    restartApp: mockAsync(),
    scanner: { requestPermission: mockAsync(true), ScannerView: jest.fn(() => null) },
    secureStorage: createMemorySecureStorage(),
    sharing: {
      shareFile: mockAsync(),
      shareText: mockAsync(),
      canSendMail: mockAsync(true),
      composeMail: mockAsync(),
      callPhoneNumber: mockAsync(),
    },
  }
}

export function createMockServices() {
  const storages = new Map()
  return {
    openStorage: (name) => {
      if (!storages.has(name)) storages.set(name, createMemoryStorage())
      return storages.get(name)
    },
    device: createMockDevice(),
    backend: {
      auth: { signInWithGoogle: jest.fn(), getCurrentUser: mockAsync(null), signOut: mockAsync() },
      account: {
        readMembership: mockAsync(null),
        createStore: jest.fn(),
        linkInvitation: mockAsync(null),
        inviteStaff: jest.fn(),
        removeMember: jest.fn(),
        transferRecordOwnership: mockAsync(),
        deleteStore: mockAsync(),
        deleteAccount: mockAsync(),
      },
      openRemoteStore: jest.fn(),
    },
  }
}

export function createMockSyncEngine(overrides = {}) {
  const status = {
    isOffline: false,
    isRunning: false,
    pendingCount: 0,
    attentionCount: 0,
    lastSyncedAt: null,
    isCatalogReady: true,
    download: null,
    blocker: null,
    runFailure: null,
    ...overrides,
  }
  return {
    getStatus: () => status,
    subscribe: () => () => {},
    syncNow: mockAsync(),
    stop: mockAsync(),
  }
}
