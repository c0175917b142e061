import { existsSync } from 'node:fs'
import { mkdir, readdir, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import type { DirectoryEntry } from '@/services/FileStore'
import type { DirectoryOperations } from '../../common/SystemCalls'
import type { Sandbox } from './Sandbox'

/** Null for an entry that was removed after the directory was read. */
async function readEntry(
  directory: string,
  name: string
): Promise<DirectoryEntry | null> {
  const stats = await stat(join(directory, name)).catch(() => null)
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
      const entries = await Promise.all(
        names
          .filter((name) => join(path, name) !== sandbox.systemDirectory)
          .map((name) => readEntry(path, name))
      )
      return entries.filter((entry) => entry !== null)
    },

    async createDirectory(path) {
      await mkdir(sandbox.checkPath(path), { recursive: true })
    },

    async removePath(path) {
      await rm(sandbox.checkPath(path), { recursive: true, force: true })
    },
  }
}
