import { availableParallelism } from 'node:os'

export const BUILD_JOB_COUNT =
  process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? availableParallelism()
