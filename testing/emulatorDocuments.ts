// Reads and writes documents on the emulator without the security rules.

import { collection, doc, getDoc, getDocs, serverTimestamp, setDoc } from 'firebase/firestore/lite'
import { createAdminFirestore } from './emulatorUsers'

const firestore = createAdminFirestore()

export async function readDocument(path: string) {
  return (await getDoc(doc(firestore, path))).data()
}

export async function readCollection(path: string) {
  return (await getDocs(collection(firestore, path))).docs.map((snapshot) => snapshot.data())
}

export function seedDocument(path: string, record: object): Promise<void> {
  return setDoc(doc(firestore, path), { ...record, syncedAt: serverTimestamp() })
}
