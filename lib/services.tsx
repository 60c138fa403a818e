// Everything outside the app's own code. The entry point builds it and hands it to App.

import { createContext, useContext } from 'react'
import type { KeyValueStorage } from './database/storage'
import type { Device } from './device/types'
import type { Backend } from './firebase/types'

export type Services = {
  /** Returns the storage instance called `name`. Instances share no keys. */
  openStorage(name: string): KeyValueStorage
  backend: Backend
  device: Device
}

/** The storage instance for what belongs to the device and not to a store. */
export const APP_STORAGE_NAME = 'app'

const ServicesContext = createContext<Services | null>(null)

export const ServicesProvider = ServicesContext.Provider

export function useServices(): Services {
  const services = useContext(ServicesContext)
  if (!services) throw new Error('useServices must be called inside ServicesProvider')
  return services
}

export function useDevice(): Device {
  return useServices().device
}
