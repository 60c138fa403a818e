// Changes of connectivity, through expo-network.

import { addNetworkStateListener } from 'expo-network'
import type { Network } from './types'

export const network: Network = {
  subscribeToConnectivity(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected === true),
    )
    return () => subscription.remove()
  },
}
