// What sync needs from one store's documents in Firestore.

export type RemoteStore = Record<string, never>
