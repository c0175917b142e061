import { spawnSync } from 'node:child_process'
import { availableParallelism } from 'node:os'

const BUILD_DIRECTORY = 'build/engine'

function runCmake(cmakeArguments: string[]): void {
  const result = spawnSync('cmake', cmakeArguments, { stdio: 'inherit' })
  if (result.status !== 0) process.exit(1)
}

runCmake([
  '-S',
  'dev/engine',
  '-B',
  BUILD_DIRECTORY,
  '-DCMAKE_BUILD_TYPE=Release',
])
runCmake(['--build', BUILD_DIRECTORY, '-j', String(availableParallelism())])
