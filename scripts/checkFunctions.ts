// Fails unless the functions have loaded. `firebase emulators:exec` runs on without them.

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../dev/emulators'

const CALLABLE_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/us-central1/linkInvitation`
const UNAUTHENTICATED_STATUS = 401

async function checkFunctions(): Promise<void> {
  const { status } = await fetch(CALLABLE_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: null }),
  })
  if (status === UNAUTHENTICATED_STATUS) return
  console.error(
    `The functions did not load: ${CALLABLE_URL} returned status ${status}, expected ` +
      `${UNAUTHENTICATED_STATUS}. The emulator's output above has the cause.`,
  )
  process.exitCode = 1
}

void checkFunctions()
