// Simulates a lost connection. The page itself still loads, as an installed app would start.

import type { Network } from '../../lib/device/types'
import { settings } from './settings'

/** Makes `fetch` reject for other origins, which are the emulators, while `isOffline` is set. */
export function interceptFetch(): void {
  const fetchFromNetwork = window.fetch
  window.fetch = (input, init) => {
    const { origin } = new URL(input instanceof Request ? input.url : input, location.href)
    if (settings.getValue().isOffline && origin !== location.origin) {
      return Promise.reject(new TypeError('Failed to fetch'))
    }
    return fetchFromNetwork(input, init)
  }
}

export const network: Network = {
  subscribeToConnectivity(listener) {
    let wasOffline = settings.getValue().isOffline
    return settings.subscribe(() => {
      const { isOffline } = settings.getValue()
      if (isOffline !== wasOffline) listener(!isOffline)
      wasOffline = isOffline
    })
  },
}
