import { existsSync, statSync } from 'node:fs'
import { mkdir, readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import type { DirectoryEntry } from '@/services/FileStore'
import type { DirectoryOperations } from '../../common/SystemCalls'
import type { Sandbox } from './Sandbox'

/** Null for an entry that was removed after the directory was read. */
function readEntry(directory: string, name: string): DirectoryEntry | null {
  const stats = statSync(join(directory, name), { throwIfNoEntry: false })
  if (!stats) return null
  return {
    name,
    isDirectory: stats.isDirectory(),
    sizeBytes: stats.size,
    modifiedAtMs: Math.round(stats.mtimeMs),
  }
}

export function createDirectoryOperations(
  sandbox: Sandbox
): DirectoryOperations {
  return {
    getDirectories: async () => sandbox.directories,

    async listDirectory(path) {
      if (!existsSync(sandbox.checkPath(path))) return []
      const names = await readdir(path)
      return names
        .filter((name) => join(path, name) !== sandbox.systemDirectory)
        .map((name) => readEntry(path, name))
        .filter((entry) => entry !== null)
    },

    async createDirectory(path) {
      await mkdir(sandbox.checkPath(path), { recursive: true })
    },

    async removePath(path) {
      await rm(sandbox.checkPath(path), { recursive: true, force: true })
    },
  }
}
