// State that stand-ins write from outside React and that components render.

import { useSyncExternalStore } from 'react'

export type Observable<Value> = {
  getValue(): Value
  setValue(value: Value): void
  /** Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  let currentValue = initialValue
  const listeners = new Set<() => void>()
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value
      for (const listener of listeners) listener()
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}

export function useObservable<Value>({ subscribe, getValue }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, getValue)
}
