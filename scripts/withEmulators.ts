// Runs a command while the Firebase emulators are up, and exits with its status.
// Usage: withEmulators.ts [--keep-data] <command> [arguments...]

import { spawnSync } from 'node:child_process'
import { PROJECT_ID } from '../dev/emulators'
import { listMissingPrerequisites } from './prerequisites'

const KEEP_DATA_FLAG = '--keep-data'
const DATA_DIRECTORY = '.emulator-data'

const environment = {
  ...process.env,
  // Stops firebase-admin from looking for Google Cloud's metadata server.
  METADATA_SERVER_DETECTION: 'none',
  // In seconds. The default of 10 is too short on a busy machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
}

function runProgram(program: string, programArguments: string[]): number {
  return spawnSync(program, programArguments, { stdio: 'inherit', env: environment }).status ?? 1
}

function quoteArgument(argument: string): string {
  return `'${argument.replaceAll("'", `'\\''`)}'`
}

function runWithEmulators(scriptArguments: string[]): number {
  const keepsData = scriptArguments[0] === KEEP_DATA_FLAG
  const command = scriptArguments
    .slice(keepsData ? 1 : 0)
    .map(quoteArgument)
    .join(' ')
  // `firebase emulators:exec` sets this variable, so a nested call reuses its emulators.
  if (process.env.FIRESTORE_EMULATOR_HOST) return runProgram('sh', ['-c', command])

  const missingPrerequisites = listMissingPrerequisites()
  if (missingPrerequisites.length > 0) {
    console.error(missingPrerequisites.join('\n'))
    return 1
  }
  const buildStatus = runProgram('npm', ['run', 'build', '--workspace', 'functions'])
  if (buildStatus !== 0) return buildStatus

  return runProgram('firebase', [
    'emulators:exec',
    ...['--project', PROJECT_ID, '--only', 'auth,firestore,functions', '--log-verbosity', 'QUIET'],
    ...(keepsData ? [`--import=${DATA_DIRECTORY}`, `--export-on-exit=${DATA_DIRECTORY}`] : []),
    `tsx scripts/checkFunctions.ts && ${command}`,
  ])
}

// Ctrl-C also reaches the Firebase CLI. Ignoring it here lets the emulators stop before this exits.
process.on('SIGINT', () => {})
process.exitCode = runWithEmulators(process.argv.slice(2))
