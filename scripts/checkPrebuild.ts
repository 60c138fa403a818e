// Generates the native projects in a temporary directory, and checks what they ask of the user.
// It reads the manifests of autolinked packages, but not those of their Maven dependencies.

import { XML } from 'expo/config-plugins'
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import englishStrings from '../assets/locales/en.json'
import vietnameseStrings from '../assets/locales/vi.json'

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'config',
  'lib/firebase/readBuildSettings.ts',
  'lib/theme/tokens.ts',
]

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION maxSdkVersion=30',
  'ACCESS_FINE_LOCATION maxSdkVersion=30',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN usesPermissionFlags=neverForLocation',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
]
const EXPECTED_USAGE_KEYS = ['NSBluetoothAlwaysUsageDescription', 'NSCameraUsageDescription']
/** expo-dev-client adds it, together with a build phase that removes it from a release build. */
const DEBUG_ONLY_USAGE_KEY = 'NSLocalNetworkUsageDescription'

type PermissionAttributes = Record<string, string | undefined>
type ManifestXml = { manifest?: Record<string, { $: PermissionAttributes }[] | undefined> }
type AndroidProject = { sourceDir: string }
type ExpoModules = { modules: { projects?: AndroidProject[] }[] }
type ReactNativeConfig = {
  dependencies: Record<string, { platforms: { android?: AndroidProject | null } }>
}

function runPrebuild(outputDirectory: string): void {
  for (const path of PREBUILD_INPUTS) cpSync(path, join(outputDirectory, path), { recursive: true })
  symlinkSync(resolve('node_modules'), join(outputDirectory, 'node_modules'))
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  })
}

function runAutolinking<Output>(command: string): Output {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', 'android', '--json']
  return JSON.parse(execFileSync('npx', commandArguments, { encoding: 'utf8' }))
}

function listLibraryManifestPaths(): string[] {
  const { modules } = runAutolinking<ExpoModules>('resolve')
  const { dependencies } = runAutolinking<ReactNativeConfig>('react-native-config')
  const projects = [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ]
  // A library that has AndroidManifestNew.xml builds with it on current Gradle plugins.
  return projects.flatMap(
    ({ sourceDir }) =>
      ['AndroidManifestNew.xml', 'AndroidManifest.xml']
        .map((name) => join(sourceDir, 'src/main', name))
        .find(existsSync) ?? [],
  )
}

async function readPermissions(manifestPath: string): Promise<PermissionAttributes[]> {
  const { manifest } = (await XML.readXMLAsync({ path: manifestPath })) as ManifestXml
  const elements = [manifest?.['uses-permission'], manifest?.['uses-permission-sdk-23']]
  return elements.flatMap((list) => list ?? []).map((element) => element.$)
}

function formatPermission(attributes: PermissionAttributes): string {
  const restrictions = ['maxSdkVersion', 'usesPermissionFlags']
    .filter((name) => attributes[`android:${name}`])
    .map((name) => `${name}=${attributes[`android:${name}`]}`)
  return [attributes['android:name']?.replace('android.permission.', ''), ...restrictions].join(' ')
}

async function checkAndroidPermissions(outputDirectory: string): Promise<void> {
  const appManifestPath = join(outputDirectory, 'android/app/src/main/AndroidManifest.xml')
  const manifestPaths = [appManifestPath, ...listLibraryManifestPaths()]
  const declared = (await Promise.all(manifestPaths.map(readPermissions))).flat()
  const removedNames = declared
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map((attributes) => attributes['android:name'])
  const merged = declared.filter((attributes) => !removedNames.includes(attributes['android:name']))
  assert.deepEqual([...new Set(merged.map(formatPermission))].sort(), EXPECTED_PERMISSIONS)
}

function checkIosProject(outputDirectory: string): void {
  const readFile = (path: string) =>
    readFileSync(join(outputDirectory, 'ios/Tillbook', path), 'utf8')
  const infoPlist = readFile('Info.plist')

  const usageKeys = [...(infoPlist.match(/\w+UsageDescription/g) ?? [])].sort()
  assert.deepEqual(usageKeys, [...EXPECTED_USAGE_KEYS, DEBUG_ONLY_USAGE_KEY].sort())
  for (const text of Object.values(englishStrings.ios)) {
    assert.ok(infoPlist.includes(text), `Info.plist lacks the text "${text}"`)
  }
  for (const [language, { ios }] of Object.entries({ en: englishStrings, vi: vietnameseStrings })) {
    assert.deepEqual(Object.keys(ios).sort(), EXPECTED_USAGE_KEYS)
    const strings = readFile(`Supporting/${language}.lproj/InfoPlist.strings`)
    for (const text of Object.values(ios)) {
      assert.ok(strings.includes(text), `${language}.lproj lacks the text "${text}"`)
    }
  }

  assert.match(infoPlist, /<key>UIFileSharingEnabled<\/key>\s*<true\/>/)
  assert.match(infoPlist, /<key>LSSupportsOpeningDocumentsInPlace<\/key>\s*<true\/>/)
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/)
  assert.doesNotMatch(readFile('Tillbook.entitlements'), /<key>/)
}

async function checkPrebuild(): Promise<void> {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'tillbook-prebuild-'))
  try {
    runPrebuild(outputDirectory)
    await checkAndroidPermissions(outputDirectory)
    checkIosProject(outputDirectory)
    console.log('The permissions, usage descriptions and entitlements are as expected.')
  } finally {
    rmSync(outputDirectory, { recursive: true })
  }
}

void checkPrebuild()
