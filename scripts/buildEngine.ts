import { spawnSync } from 'node:child_process'
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { BUILD_JOB_COUNT } from './buildJobCount'
import { exitWithError } from './exitWithError'
import { ENGINE_DIRECTORY } from './engineDirectory'

// CMake reads these only when it creates its cache.
const CACHED_VARIABLES = [
  'CMAKE_PREFIX_PATH',
  'CC',
  'CXX',
  'CFLAGS',
  'CXXFLAGS',
  'LDFLAGS',
]

const PREREQUISITES = [
  {
    name: 'CMake 3.24 or later',
    symptom: /cmake ENOENT|Unknown argument --fresh|or higher is required/,
  },
  { name: 'make', symptom: /CMAKE_MAKE_PROGRAM is not set/ },
  {
    name: 'a C++20 compiler',
    symptom: /No CMAKE_C(XX)?_COMPILER|Could not find compiler|cxx_std_20/,
  },
  {
    name: 'libFLAC 1.4 or later with pkg-config, or access to github.com to download it',
    symptom: /flac-populate|step for flac failed/,
  },
]

function runCmake(cmakeArguments: string[]): void {
  const result = spawnSync('cmake', cmakeArguments, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  })
  const output = result.error?.message ?? result.stdout + result.stderr
  if (result.status === 0) {
    if (/warning/i.test(output)) console.warn(output)
    return
  }
  const missing = PREREQUISITES.find(({ symptom }) => symptom.test(output))
  exitWithError(
    missing ? `Building the audio engine requires ${missing.name}.` : output
  )
}

function configureIfChanged(): void {
  const stampPath = join(ENGINE_DIRECTORY, 'configuration.json')
  const configuration = JSON.stringify([
    process.cwd(),
    ...CACHED_VARIABLES.map((name) => `${name}=${process.env[name] ?? ''}`),
  ])
  if (
    existsSync(stampPath) &&
    readFileSync(stampPath, 'utf8') === configuration
  ) {
    return
  }
  console.log('Building the audio engine…')
  rmSync(stampPath, { force: true })
  runCmake([
    '--fresh',
    '-Sdev/engine',
    `-B${ENGINE_DIRECTORY}`,
    '-DCMAKE_BUILD_TYPE=Release',
  ])
  writeFileSync(stampPath, configuration)
}

configureIfChanged()
runCmake(['--build', ENGINE_DIRECTORY, `-j${BUILD_JOB_COUNT}`])
