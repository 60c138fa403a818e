// Runs commands from screens.

import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import type { CommandContext } from '../commands/context'
import { createRandomId } from '../domain/randomText'
import { useStoreSession } from './storeSession'

export function useCommand<Input, Result>(
  command: (context: CommandContext, input: Input) => Promise<Result>,
) {
  const session = useStoreSession()
  return useMutation({ mutationFn: (input: Input) => command(session, input) })
}

/** Returns an id that lasts as long as the form, so that submitting it twice writes one record. */
export function useNewRecordId(): string {
  const { getRandomBytes } = useStoreSession()
  const [id] = useState(() => createRandomId(getRandomBytes))
  return id
}
