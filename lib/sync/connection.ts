// Sends the engine's requests, and only while the engine's user is the one signed in.

import { BackendError } from '../firebase/backendError'
import type { RemoteStore } from '../firebase/remoteStoreTypes'
import type { Backend, TransferableEntity } from '../firebase/types'

export type Connection = RemoteStore & {
  transferRecordOwnership(entity: TransferableEntity, recordId: string): Promise<void>
  /** Rejects the requests in progress and all later ones with ConnectionClosedError. */
  close(): void
}

export class ConnectionClosedError extends Error {
  constructor() {
    super('the sync engine was stopped')
    this.name = 'ConnectionClosedError'
  }
}

export function openConnection(backend: Backend, storeId: string, userId: string): Connection {
  const remoteStore = backend.openRemoteStore(storeId)
  const rejectCallbacks = new Set<(error: Error) => void>()
  let isClosed = false

  async function sendAsUser<Result>(send: () => Promise<Result>): Promise<Result> {
    const user = await backend.auth.getCurrentUser()
    if (isClosed) throw new ConnectionClosedError()
    if (user?.userId !== userId) {
      throw new BackendError('unauthenticated', `current user is ${user?.userId}, not ${userId}`)
    }
    return send()
  }

  function sendRequest<Result>(send: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      rejectCallbacks.add(reject)
      sendAsUser(send)
        .then(resolve, reject)
        .finally(() => rejectCallbacks.delete(reject))
    })
  }

  return {
    writeRecords: (records) => sendRequest(() => remoteStore.writeRecords(records)),
    readDocument: (entity, id) => sendRequest(() => remoteStore.readDocument(entity, id)),
    readPage: (query) => sendRequest(() => remoteStore.readPage(query)),
    countDocuments: (entity, beforeMicros) =>
      sendRequest(() => remoteStore.countDocuments(entity, beforeMicros)),
    readPastServerTime: () => sendRequest(() => remoteStore.readPastServerTime()),
    transferRecordOwnership: (entity, recordId) =>
      sendRequest(() => backend.account.transferRecordOwnership({ storeId, entity, recordId })),
    close() {
      isClosed = true
      for (const reject of rejectCallbacks) reject(new ConnectionClosedError())
    },
  }
}
