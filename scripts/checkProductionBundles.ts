// Exports the Android and iOS bundles, and fails if their source maps list development code.

import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

const PLATFORMS = ['android', 'ios']
const OUTPUT_DIRECTORY = 'dist'
/** Source maps give paths from the project root, with a leading slash. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|testing|e2e|bench|scripts)\//
const EXPECTED_SOURCE = '/App.tsx'

function readBundleSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform)
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const json = readFileSync(path.join(directory, fileName), 'utf8')
      return (JSON.parse(json) as { sources: string[] }).sources
    })
}

function checkBundle(platform: string): void {
  const sources = readBundleSources(platform)
  if (!sources.includes(EXPECTED_SOURCE)) {
    throw new Error(`the ${platform} source map does not list ${EXPECTED_SOURCE}`)
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`)
  }
  console.log(`${platform}: ${sources.length} modules, none of them development code`)
}

execFileSync(
  'expo',
  [
    'export',
    '--source-maps',
    ...['--output-dir', OUTPUT_DIRECTORY],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ],
  { stdio: 'inherit' },
)
PLATFORMS.forEach(checkBundle)
