import { EngineError } from '@/services/EngineError'
import type { Services } from '@/services/Services'
import type { Take } from '@/types/take'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { findStrayFiles } from './storage/findStrayFiles'
import { readStoredTakes } from './storage/readStoredTakes'
import { TakeDirectory, type FilesByName } from './storage/TakeDirectory'

/** The directory and the takes at one instant. */
export type Scan = { files: FilesByName; takes: Take[] }

function sortNewestFirst(takes: Take[]): Take[] {
  return takes
    .map((take) => ({ take, createdAtMs: Date.parse(take.createdAt) }))
    .sort((first, second) => second.createdAtMs - first.createdAtMs)
    .map(({ take }) => take)
}

/** The takes in memory and their directory. Every mutation runs inside `enqueueMutation`. */
export class TakeLibrary {
  readonly services: Services
  readonly enqueueMutation = createSerialQueue()
  /** Newest first. */
  takes: Take[] = []
  lastScan: Scan | null = null
  private openDirectory: TakeDirectory | null = null
  private readonly onChange: (takes: Take[]) => void

  constructor(services: Services, onChange: (takes: Take[]) => void) {
    this.services = services
    this.onChange = onChange
  }

  get directory(): TakeDirectory {
    if (!this.openDirectory)
      throw new EngineError('ioFailed', 'the recordings directory is not open')
    return this.openDirectory
  }

  async scanDirectory(): Promise<{ unreadableCount: number }> {
    const { fileStore } = this.services
    this.openDirectory ??= new TakeDirectory(
      this.services,
      (await fileStore.getDirectories()).recordings
    )
    const files = await this.directory.listFiles()
    const { takes, unreadableCount } = await readStoredTakes(
      this.directory,
      files,
      this.takes
    )
    if (takes !== this.takes) this.setTakes(sortNewestFirst(takes))
    // After the first scan, a staged file may belong to a trim in progress.
    if (!this.lastScan) {
      await Promise.allSettled(
        findStrayFiles(files).map((name) =>
          fileStore.removePath(this.directory.getFilePath(name))
        )
      )
    }
    this.lastScan = { files, takes }
    return { unreadableCount }
  }

  findTake(takeId: string): Take | undefined {
    return this.takes.find((take) => take.id === takeId)
  }

  getTake(takeId: string): Take {
    const take = this.findTake(takeId)
    if (!take) throw new EngineError('fileNotFound', `no take has id ${takeId}`)
    return take
  }

  /** The names in `files`, and those of missing files, which may come back. */
  getUsedFileNames(files: FilesByName): string[] {
    const visibleNames = [...files.keys()].filter(
      (name) => !name.startsWith('.')
    )
    const otherNames = this.takes
      .map((take) => take.filePath)
      .filter((name) => !files.has(name))
    return [...visibleNames, ...otherNames]
  }

  async saveTake(take: Take): Promise<Take> {
    await this.directory.writeTake(take)
    this.publishTake(take)
    return take
  }

  /** Adds or replaces a take in memory only. */
  publishTake(take: Take): void {
    const current = this.findTake(take.id)
    const takes = current
      ? this.takes.map((other) => (other === current ? take : other))
      : [take, ...this.takes]
    this.setTakes(
      current?.createdAt === take.createdAt ? takes : sortNewestFirst(takes)
    )
  }

  publishNewTakes(takes: Take[]): void {
    if (takes.length > 0)
      this.setTakes(sortNewestFirst([...takes, ...this.takes]))
  }

  unpublishTakes(takeIds: Set<string>): void {
    this.setTakes(this.takes.filter((take) => !takeIds.has(take.id)))
  }

  private setTakes(takes: Take[]): void {
    this.takes = takes
    this.onChange(takes)
  }
}
