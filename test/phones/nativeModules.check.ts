import { existsSync } from 'node:fs'
import { beforeAll, describe, expect, test } from 'vitest'
import {
  createOutputDirectory,
  listCaptures,
  listTrackedFiles,
  readText,
  runProgram,
  runReactNative,
} from './support'

const PLATFORM_MODULES = [
  {
    spec: 'NativeAudioPlatformSpec',
    kotlinFile: '*/AudioPlatformModule.kt',
    objectiveCppFile: '*/BaretakeAudioPlatformModule.mm',
    library: 'BaretakeAudioSpec',
  },
  {
    spec: 'NativeGeocoderSpec',
    kotlinFile: '*/GeocoderModule.kt',
    objectiveCppFile: '*/BaretakeGeocoderModule.mm',
    library: 'BaretakeStreetSpec',
  },
]

let iosDirectory
let javaDirectory
let linkedDependencies

beforeAll(async () => {
  const directory = createOutputDirectory('codegen')
  await runReactNative(
    'codegen',
    '--path=.',
    '--platform=all',
    `--outputPath=${directory}`
  )
  iosDirectory = `${directory}/build/generated/ios/ReactCodegen`
  javaDirectory = `${directory}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`
  linkedDependencies = JSON.parse(await runReactNative('config')).dependencies
})

function readTrackedFiles(pattern) {
  return listTrackedFiles(pattern).map(readText).join('\n')
}

/** Signatures such as "findStreetName(double,double,promise)", comparable across Java and Kotlin. */
function listJvmSignatures(source, methodPattern, parameterTypePattern) {
  return [...source.matchAll(methodPattern)].map(
    ([, name, parameters]) =>
      `${name}(${listCaptures(parameters, parameterTypePattern).join().toLowerCase()})`
  )
}

/** Return types, selectors and parameter types, without parameter names or white space. */
function listObjectiveCSignatures(source) {
  return listCaptures(source, /^- ([^;{]+)/gm).map((declaration) =>
    declaration.replace(/(:\([^)]*\))\w+/g, '$1').replace(/\s/g, '')
  )
}

describe.each(['audio-engine', 'street-lookup'])(
  'autolinking %s',
  (moduleName) => {
    test('finds its podspec', () => {
      expect(
        existsSync(linkedDependencies[moduleName].platforms.ios.podspecPath)
      ).toBe(true)
    })

    test('finds its Android package', () => {
      expect(
        linkedDependencies[moduleName].platforms.android.packageImportPath
      ).toMatch(/^import app\.baretake\./)
    })
  }
)

describe.each(PLATFORM_MODULES)(
  '$spec',
  ({ spec, kotlinFile, objectiveCppFile, library }) => {
    const readJavaSpec = () => readText(`${javaDirectory}/${spec}.java`)

    test('has every method in Kotlin', () => {
      const expected = listJvmSignatures(
        readJavaSpec(),
        /public abstract \w+ (\w+)\(([^)]*)\)/g,
        /(\w+) \w+/g
      )
      const implemented = listJvmSignatures(
        readTrackedFiles(kotlinFile),
        /override fun (\w+)\(([^)]*)\)/g,
        /: (\w+)/g
      )
      expect(expected).not.toEqual([])
      expect(implemented).toEqual(expect.arrayContaining(expected))
    })

    test('has every method in Objective-C++', () => {
      const header = readText(`${iosDirectory}/${library}/${library}.h`)
      const expected = listObjectiveCSignatures(
        header.match(new RegExp(`@protocol ${spec} .*?@end`, 's'))[0]
      )
      expect(expected).not.toEqual([])
      expect(
        listObjectiveCSignatures(readTrackedFiles(objectiveCppFile))
      ).toEqual(expect.arrayContaining(expected))
    })

    test.each([kotlinFile, objectiveCppFile])(
      'has exactly its events emitted by %s',
      (file) => {
        const listEmitters = (source) =>
          new Set(listCaptures(source, /\b(emitOn\w+)/g))
        expect(listEmitters(readTrackedFiles(file))).toEqual(
          listEmitters(readJavaSpec())
        )
      }
    )
  }
)

test('every iOS module provider is a class that exists', () => {
  const providers = listCaptures(
    readText(`${iosDirectory}/RCTModuleProviders.mm`),
    /@"Baretake\w+": @"(\w+)"/g
  )
  expect(providers).toHaveLength(3)
  expect(
    listCaptures(readTrackedFiles('modules/*.mm'), /@implementation (\w+)/g)
  ).toEqual(expect.arrayContaining(providers))
})

test('Android autolinks the C++ TurboModule', () => {
  const { cxxModuleCMakeListsPath } =
    linkedDependencies['audio-engine'].platforms.android
  expect(existsSync(cxxModuleCMakeListsPath)).toBe(true)
})

test('the C++ TurboModule type-checks against its generated header', async () => {
  const reactCommon = 'node_modules/react-native/ReactCommon'
  const includeDirectories = [
    iosDirectory,
    reactCommon,
    `${reactCommon}/jsi`,
    `${reactCommon}/callinvoker`,
    `${reactCommon}/react/nativemodule/core`,
    `${process.env.CONDA_PREFIX}/include`,
  ]
  const compilation = runProgram('c++', [
    ...[
      '-std=c++20',
      '-fsyntax-only',
      '-Wall',
      '-Werror',
      '-DGLOG_USE_GLOG_EXPORT',
    ],
    '-Imodules/audio-engine/cpp',
    ...includeDirectories.flatMap((directory) => ['-isystem', directory]),
    ...listTrackedFiles('modules/audio-engine/cpp/turbomodule/*.cpp'),
  ])
  await expect(compilation).resolves.toBe('')
})
