// One device's network path to a SyncServer, with the faults that a test can inject.

import { BackendError, type BackendErrorCode } from '../lib/firebase/backendError'
import type { RemoteStore } from '../lib/firebase/remoteStoreTypes'
import type { Backend } from '../lib/firebase/types'
import type { SyncServer } from './syncServer'

const TOKEN_LIFETIME_MS = 60 * 60_000

/**
 * `lostResponse` commits and then fails. `lateCommit` fails, and commits with its original
 * `syncedAt` on commitLateWrites. An error code fails without a commit.
 */
export type WriteFault = 'lostResponse' | 'lateCommit' | BackendErrorCode

export type RequestName = keyof RemoteStore | 'transferRecordOwnership'

export class SyncLink {
  isOnline = true
  currentUserId: string | null
  /** Each write takes the first of these. */
  readonly writeFaults: WriteFault[] = []
  /** Runs before each request. It can delay the request, fail it, or change the server. */
  beforeRequest: (name: RequestName) => unknown = () => {}
  private lateWrites: (() => void)[] = []

  constructor(
    private readonly server: SyncServer,
    private readonly userId: string,
  ) {
    this.currentUserId = userId
  }

  /** Commits the held writes, newest first. The server denies those that were superseded. */
  commitLateWrites(): void {
    for (const commitWrite of this.lateWrites.reverse()) {
      try {
        commitWrite()
      } catch (error) {
        if (!(error instanceof BackendError)) throw error
      }
    }
    this.lateWrites = []
  }

  createBackend(): Backend {
    const { server, userId } = this
    const remoteStore: RemoteStore = {
      writeRecords: (records) =>
        this.sendRequest('writeRecords', () => {
          const requestMicros = server.nowMicros
          this.writeWithFault(() => server.writeRecords(userId, records, requestMicros))
        }),
      readDocument: (entity, id) =>
        this.sendRequest('readDocument', () => server.readDocument(userId, entity, id)),
      readPage: (query) => this.sendRequest('readPage', () => server.readPage(userId, query)),
      countDocuments: (entity, beforeMicros) =>
        this.sendRequest('countDocuments', () =>
          server.countDocuments(userId, entity, beforeMicros),
        ),
      // The ID token is cached, and is issued anew on each full hour.
      readPastServerTime: async () => (server.nowMs - (server.nowMs % TOKEN_LIFETIME_MS)) * 1000,
    }
    const auth: Partial<Backend['auth']> = {
      getCurrentUser: async () =>
        this.currentUserId === null ? null : { userId: this.currentUserId, email: '' },
    }
    const account: Partial<Backend['account']> = {
      transferRecordOwnership: ({ entity, recordId }) =>
        this.sendRequest('transferRecordOwnership', () =>
          server.transferRecordOwnership(userId, entity, recordId),
        ),
    }
    return { auth, account, openRemoteStore: () => remoteStore } as unknown as Backend
  }

  private async sendRequest<Result>(name: RequestName, handle: () => Result): Promise<Result> {
    await this.beforeRequest(name)
    if (!this.isOnline) throw new BackendError('unreachable', `${name} was sent while offline`)
    return handle()
  }

  private writeWithFault(commitWrite: () => void): void {
    const fault = this.writeFaults.shift()
    if (!fault || fault === 'lostResponse') commitWrite()
    if (fault === 'lateCommit') this.lateWrites.push(commitWrite)
    if (!fault) return
    const code = fault === 'lostResponse' || fault === 'lateCommit' ? 'unreachable' : fault
    throw new BackendError(code, `injected write fault ${fault}`)
  }
}
