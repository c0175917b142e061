import { spawnSync } from 'node:child_process'
import path from 'node:path'
import { BUILD_JOB_COUNT } from './buildJobCount'
import { exitWithError } from './exitWithError'

const BUILD_DIRECTORY = path.resolve('build/jni')
const TEST_JAR_PATH = path.join(BUILD_DIRECTORY, 'tests.jar')
const TEST_TIMEOUT_MS = 600_000
const KOTLIN_DIRECTORY =
  'modules/audio-engine/android/src/main/java/app/baretake/audio'
// An Android import in any of these fails the compilation.
const KOTLIN_SOURCES = [
  `${KOTLIN_DIRECTORY}/jni`,
  `${KOTLIN_DIRECTORY}/documents/RecordingsDirectory.kt`,
  'test/jni/kotlin',
]

function runCommand(command: string, commandArguments: string[]): void {
  const result = spawnSync(command, commandArguments, { stdio: 'inherit' })
  if (result.status !== 0) exitWithError(`${command} failed.`)
}

function checkPrerequisites(): void {
  for (const command of ['cmake', 'ffmpeg', 'java', 'kotlinc']) {
    if (spawnSync(command, ['-version']).error) {
      exitWithError(`check:jni needs ${command} on PATH.`)
    }
  }
}

function buildNativeLibraries(): void {
  runCommand('cmake', ['-S', 'test/jni', '-B', BUILD_DIRECTORY])
  runCommand('cmake', ['--build', BUILD_DIRECTORY, `-j${BUILD_JOB_COUNT}`])
}

function compileKotlin(): void {
  runCommand('kotlinc', [
    ...KOTLIN_SOURCES,
    '-Werror',
    '-include-runtime',
    '-d',
    TEST_JAR_PATH,
  ])
}

function runTests(): void {
  const { status, stdout, stderr } = spawnSync(
    'java',
    [
      '-Xcheck:jni',
      '--enable-native-access=ALL-UNNAMED',
      `-Djava.library.path=${BUILD_DIRECTORY}`,
      '-jar',
      TEST_JAR_PATH,
    ],
    { cwd: BUILD_DIRECTORY, encoding: 'utf8', timeout: TEST_TIMEOUT_MS }
  )
  const output = stdout + stderr
  console.log(output)
  if (status !== 0) exitWithError('The JNI tests failed.')
  // -Xcheck:jni reports most misuse as a warning and leaves the exit status at 0.
  if (/warning/i.test(output)) exitWithError('The JVM reported a warning.')
}

checkPrerequisites()
buildNativeLibraries()
compileKotlin()
runTests()
