import { existsSync, mkdirSync, realpathSync } from 'node:fs'
import { basename, dirname, isAbsolute, join, sep } from 'node:path'
import { EngineError } from '@/services/EngineError'
import type { Directories } from '@/services/FileStore'

/** The members of core command parameters that hold paths. */
const PATH_KEY_PATTERN = /^(paths?|directory)$|Path$/

export type SandboxOptions = {
  documentsDirectory: string
  /** Holds the app's cache and the files that it shares. */
  temporaryDirectory: string
}

function createRealDirectory(...segments: string[]): string {
  const path = join(...segments)
  mkdirSync(path, { recursive: true })
  return realpathSync.native(path)
}

/** True for an absolute path with no ".." segment. */
function isDirectPath(path: unknown): path is string {
  return (
    typeof path === 'string' &&
    isAbsolute(path) &&
    !path.split(sep).includes('..')
  )
}

/** Resolves symbolic links in the part of `path` that exists. */
function resolveLinks(path: string): string {
  if (existsSync(path)) return realpathSync.native(path)
  return join(resolveLinks(dirname(path)), basename(path))
}

/** The simulated phone's directories, and the check that keeps the app inside its own two. */
export class Sandbox {
  readonly directories: Directories
  /** Persists with the recordings, and is hidden from the app. */
  readonly systemDirectory: string
  readonly receivedDirectory: string

  constructor({ documentsDirectory, temporaryDirectory }: SandboxOptions) {
    this.directories = {
      recordings: createRealDirectory(documentsDirectory),
      cache: createRealDirectory(temporaryDirectory, 'cache'),
    }
    this.systemDirectory = join(this.directories.recordings, '.preview')
    this.receivedDirectory = createRealDirectory(temporaryDirectory, 'received')
  }

  /** Returns `path`, or throws "invalidArgument" when it is outside the app's directories. */
  checkPath(path: unknown): string {
    if (isDirectPath(path)) {
      const realPath = resolveLinks(path) + sep
      const roots = Object.values(this.directories)
      if (roots.some((root) => realPath.startsWith(root + sep))) return path
    }
    throw new EngineError(
      'invalidArgument',
      `path ${JSON.stringify(path)} is outside the app's directories`
    )
  }

  checkCommandPaths(parameters: object): void {
    for (const [key, value] of Object.entries(parameters)) {
      if (!PATH_KEY_PATTERN.test(key)) continue
      for (const path of [value].flat()) this.checkPath(path)
    }
  }
}
