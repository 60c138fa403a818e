// Runs `*.emulator.test.ts` on Node against running Auth, Firestore and Functions emulators.

const { projects } = require('./jest.config')

const { transform, transformIgnorePatterns } = projects.find(
  ({ displayName }) => displayName === 'logic',
)

module.exports = {
  testEnvironment: 'node',
  testMatch: ['**/*.emulator.test.ts'],
  testTimeout: 120_000,
  transform,
  transformIgnorePatterns,
}
