// Loads firestore.rules into a project of its own and seeds a store with one user of each kind.

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing'
import { FirebaseError } from 'firebase/app'
import { doc, serverTimestamp, setDoc, setLogLevel, type Firestore } from 'firebase/firestore'
import { readFileSync } from 'node:fs'
import { emulators } from '../firebase.json'
import { COLLECTION_NAMES } from '../lib/domain/records'
import { buildStore, createTestId } from './factories'

/** Each name but `signedOut` is also the user's id. */
export const ACTORS = [
  'owner',
  'staff',
  'otherStaff',
  'invited',
  'removed',
  'otherOwner',
  'signedOut',
] as const
export type Actor = (typeof ACTORS)[number]

export function buildMember(userId: string, role = 'staff', status = 'active') {
  const email = `${userId}@example.com`
  return { formatVersion: 1, id: userId, userId, email, role, status, updatedAt: 1 }
}

/** Resolves to false if the rules deny `request`, and rejects on any other error. */
export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request
    return true
  } catch (error) {
    if (error instanceof FirebaseError && error.code === 'permission-denied') return false
    throw error
  }
}

export async function listAllowedActors(
  sendRequest: (actor: Actor) => Promise<unknown>,
): Promise<Actor[]> {
  const allowedActors: Actor[] = []
  for (const actor of ACTORS) if (await isAllowed(sendRequest(actor))) allowedActors.push(actor)
  return allowedActors
}

/** Registers the Jest hooks that create and release the environment. */
export function setUpRulesStore() {
  const store = buildStore({ id: createTestId(), ownerId: 'owner', deviceId: 'device-m' })
  const storePath = `stores/${store.id}`
  const firestores = new Map<Actor, Firestore>()
  let environment: RulesTestEnvironment

  function getFirestore(actor: Actor): Firestore {
    return firestores.get(actor) as Firestore
  }

  function getRecordPath(entity: keyof typeof COLLECTION_NAMES, id: string): string {
    return `${storePath}/${COLLECTION_NAMES[entity]}/${id}`
  }

  /** Writes as sync does: the whole record, with the server's timestamp. */
  function writeDocument(actor: Actor, path: string, record: object): Promise<void> {
    return setDoc(doc(getFirestore(actor), path), { syncedAt: serverTimestamp(), ...record })
  }

  function seedDocument(path: string, record: object): Promise<void> {
    return environment.withSecurityRulesDisabled((context) =>
      context
        .firestore()
        .doc(path)
        .set({ ...record, syncedAt: new Date() }),
    )
  }

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent')
    environment = await initializeTestEnvironment({
      projectId: 'demo-tillbook-rules',
      firestore: { ...emulators.firestore, rules: readFileSync('firestore.rules', 'utf8') },
    })
    for (const actor of ACTORS) {
      const claims = { email: `${actor}@example.com`, email_verified: true }
      const context =
        actor === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor, claims)
      firestores.set(actor, context.firestore() as unknown as Firestore)
    }
    const members = [
      buildMember('owner', 'owner'),
      buildMember('staff'),
      buildMember('otherStaff'),
      buildMember('invited', 'staff', 'invited'),
      buildMember('removed', 'staff', 'removed'),
    ]
    for (const member of members) await seedDocument(getRecordPath('member', member.id), member)
    await seedDocument(storePath, store)
    await seedDocument('stores/other', buildStore({ id: 'other', ownerId: 'otherOwner' }))
    await seedDocument('stores/other/members/otherOwner', buildMember('otherOwner', 'owner'))
  })

  afterAll(() => environment.cleanup())

  return { store, storePath, getFirestore, getRecordPath, seedDocument, writeDocument }
}
