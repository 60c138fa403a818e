// React Query's settings for an app whose data is local.

import { QueryClient } from '@tanstack/react-query'

/** Not 0, because React Query polls an unobserved pending mutation at this interval. */
const MUTATION_GC_TIME_MS = 500

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        // A result is dropped when a commit outdates it, not after a delay.
        gcTime: Infinity,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  })
}
