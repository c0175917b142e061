import { statSync } from 'node:fs'
import { relative } from 'node:path'
import { beforeAll, describe, expect, test } from 'vitest'
import {
  createOutputDirectory,
  readJson,
  runProgram,
  runReactNative,
} from './support'

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`

function getPackageName(sourcePath) {
  return sourcePath.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1]
}

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  let bundlePath
  let sourcePaths

  beforeAll(async () => {
    const directory = createOutputDirectory(platform)
    bundlePath = `${directory}/index.bundle`
    await runReactNative(
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${directory}`
    )
    sourcePaths = readJson(`${bundlePath}.map`).sources.map((source) =>
      relative('.', source)
    )
  })

  test('compiles with hermesc', async () => {
    await runProgram(HERMESC, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      `${bundlePath}.hbc`,
      bundlePath,
    ])
    expect(statSync(`${bundlePath}.hbc`).size).toBeGreaterThan(0)
  })

  test('holds the app and the phone services', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining(['App.tsx', 'src/platform/createPhoneServices.ts'])
    )
  })

  test('holds no stand-in, test or browser code', () => {
    const forbiddenPattern =
      /^(dev|test|bench|scripts)\/|\.test\.tsx?$|\/react-(native-web|dom)\//
    expect(sourcePaths.filter((path) => forbiddenPattern.test(path))).toEqual(
      []
    )
  })

  test('has a notice in src/assets/licences.json for each of its packages', () => {
    const listedNames = readJson('src/assets/licences.json').flatMap(
      ({ components }) => components.map(({ name }) => name)
    )
    const packageNames = [
      ...new Set(sourcePaths.map(getPackageName).filter(Boolean)),
    ]
    expect(packageNames.filter((name) => !listedNames.includes(name))).toEqual(
      []
    )
  })
})
