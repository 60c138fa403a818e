// Names the programs that the emulators need and that are missing.

import { spawnSync } from 'node:child_process'

const PREREQUISITES = [
  {
    command: 'firebase --version',
    remedy: 'The Firebase CLI was not found. Install it with `npm install -g firebase-tools@14`.',
  },
  {
    command: 'java -version',
    remedy: 'Java was not found. The Firestore emulator needs Java 17 or later on PATH.',
  },
]

/** Returns one message for each missing program. */
export function listMissingPrerequisites(): string[] {
  return PREREQUISITES.filter(
    ({ command }) => spawnSync(command, { shell: true, stdio: 'ignore' }).status !== 0,
  ).map(({ remedy }) => remedy)
}
