// npm run test:sanitizers -- [Vitest arguments]
import { spawnSync } from 'node:child_process'
import { resolve } from 'node:path'

const SUPPRESSIONS_PATH = resolve('scripts/threadSanitizer.supp')
const BUILDS = [
  { directory: 'build/engine-address', sanitizers: 'address,undefined' },
  { directory: 'build/engine-thread', sanitizers: 'thread' },
]

function runNpm(npmArguments: string[], env: NodeJS.ProcessEnv): void {
  const { status } = spawnSync('npm', npmArguments, { env, stdio: 'inherit' })
  if (status !== 0) process.exit(1)
}

const cliArguments = process.argv.slice(2)
const vitestArguments = cliArguments.length > 0 ? cliArguments : ['test/engine']

for (const { directory, sanitizers } of BUILDS) {
  console.log(`Testing the engine with -fsanitize=${sanitizers}`)
  const sanitizerFlags = `-g1 -fno-omit-frame-pointer -fsanitize=${sanitizers} -fno-sanitize-recover=all`
  const env = {
    ...process.env,
    BARETAKE_ENGINE_DIRECTORY: directory,
    CC: 'clang',
    CXX: 'clang++',
    CFLAGS: sanitizerFlags,
    CXXFLAGS: `${sanitizerFlags} -stdlib=libc++ -Werror`,
    // A report must end the process: tests kill the host, so its exit code is never seen.
    TSAN_OPTIONS: `halt_on_error=1 suppressions="${SUPPRESSIONS_PATH}"`,
  }
  runNpm(['run', 'build:engine'], env)
  runNpm(['exec', '--', 'vitest', 'run', ...vitestArguments], env)
}
