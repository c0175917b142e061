import { spawnSync } from 'node:child_process'
import { mkdirSync, readdirSync } from 'node:fs'
import { basename, join } from 'node:path'
import { generateSeeds } from '../test/fuzz/generateSeeds'
import { BUILD_JOB_COUNT } from './buildJobCount'
import { exitWithError } from './exitWithError'

const BUILD_DIRECTORY = 'build/fuzz'
const SEED_DIRECTORY = join(BUILD_DIRECTORY, 'seeds')
const TARGETS = readdirSync('test/fuzz/targets').map((fileName) =>
  basename(fileName, '.cpp')
)

/** Returns the program's output, or prints it and exits when the program fails. */
function runOrExit(program: string, programArguments: string[]): string {
  const result = spawnSync(program, programArguments, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  })
  const output = result.error?.message ?? result.stdout + result.stderr
  return result.status === 0 ? output : exitWithError(output)
}

function buildTargets(): void {
  runOrExit('cmake', [
    '-Stest/fuzz',
    `-B${BUILD_DIRECTORY}`,
    '-DCMAKE_C_COMPILER=clang',
    '-DCMAKE_CXX_COMPILER=clang++',
  ])
  runOrExit('cmake', ['--build', BUILD_DIRECTORY, `-j${BUILD_JOB_COUNT}`])
}

function runTarget(target: string, durationSeconds: string): void {
  const corpusDirectory = join(BUILD_DIRECTORY, 'corpus', target)
  mkdirSync(corpusDirectory, { recursive: true })
  const output = runOrExit(join(BUILD_DIRECTORY, target), [
    corpusDirectory,
    join(SEED_DIRECTORY, target),
    `-max_total_time=${durationSeconds}`,
    `-artifact_prefix=${BUILD_DIRECTORY}/${target}-`,
    '-entropic_scale_per_exec_time=1',
    '-malloc_limit_mb=32',
    '-timeout=20',
    '-verbosity=0',
    '-print_final_stats=1',
  ])
  const inputCount = /number_of_executed_units: (\d+)/.exec(output)?.[1]
  console.log(`${target}: no finding in ${inputCount} inputs`)
}

async function runFuzzTargets(): Promise<void> {
  const [durationSeconds = '20', ...selectedTargets] = process.argv.slice(2)
  if (
    !/^[1-9]\d*$/.test(durationSeconds) ||
    !selectedTargets.every((target) => TARGETS.includes(target))
  ) {
    exitWithError(
      `Usage: npm run fuzz -- [SECONDS_PER_TARGET [${TARGETS.join('|')}]...]`
    )
  }
  buildTargets()
  await generateSeeds(SEED_DIRECTORY)
  for (const target of selectedTargets.length > 0 ? selectedTargets : TARGETS) {
    runTarget(target, durationSeconds)
  }
}

void runFuzzTargets()
