import type BlobUtil from 'react-native-blob-util'
import { z } from 'zod'
import { EngineError } from '@/services/EngineError'
import type { DirectoryEntry, FileStore } from '@/services/FileStore'
import type { CoreFileOperations } from '../../modules/audio-engine/src/createCoreFileOperations'

type FileStoreDependencies = {
  fs: Pick<
    typeof BlobUtil.fs,
    'dirs' | 'exists' | 'isDir' | 'lstat' | 'mkdir' | 'unlink'
  >
  coreFileOperations: CoreFileOperations
  getRecordingsDirectory(): Promise<string>
}

// lstat gives numbers as strings, and on Android null for a file removed during the listing.
const listingSchema = z.array(
  z
    .object({
      filename: z.string(),
      type: z.string(),
      size: z.coerce.number(),
      lastModified: z.coerce.number(),
    })
    .nullable()
)

export function createFileStore({
  fs,
  coreFileOperations,
  getRecordingsDirectory,
}: FileStoreDependencies): FileStore {
  return {
    ...coreFileOperations,

    async getDirectories() {
      return {
        recordings: await getRecordingsDirectory(),
        cache: fs.dirs.CacheDir,
      }
    },

    async listDirectory(path) {
      try {
        return parseListing(await fs.lstat(path))
      } catch (error) {
        if (await fs.exists(path)) throw createIoError('lstat', path, error)
        return []
      }
    },

    async createDirectory(path) {
      try {
        await fs.mkdir(path)
      } catch (error) {
        if (!(await fs.isDir(path))) throw createIoError('mkdir', path, error)
      }
    },

    async removePath(path) {
      try {
        await fs.unlink(path)
      } catch (error) {
        if (await fs.exists(path)) throw createIoError('unlink', path, error)
      }
    },
  }
}

function parseListing(listing: unknown): DirectoryEntry[] {
  return listingSchema
    .parse(listing)
    .filter((stat) => stat !== null)
    .map((stat) => ({
      name: stat.filename,
      isDirectory: stat.type === 'directory',
      sizeBytes: stat.size,
      modifiedAtMs: stat.lastModified,
    }))
}

function createIoError(
  operation: string,
  path: string,
  cause: unknown
): EngineError {
  return new EngineError(
    'ioFailed',
    `${operation} failed for ${path}: ${String(cause)}`
  )
}
