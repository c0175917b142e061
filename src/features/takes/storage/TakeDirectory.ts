import uuid from 'react-native-uuid'
import { hasErrorCode } from '@/services/EngineError'
import type { DirectoryEntry } from '@/services/FileStore'
import type { Services } from '@/services/Services'
import type { Take } from '@/types/take'
import { matchesTaggedFile, matchesUntaggedFile } from './fileIdentity'
import { parseTakeJson } from './parseTakeJson'
import { getSidecarName, type SidecarKind } from './sidecarNames'

export type FilesByName = Map<string, DirectoryEntry>

/** File operations on takes, each ordered so that a kill at any step leaves a consistent take. */
export class TakeDirectory {
  readonly path: string
  private readonly services: Services

  constructor(services: Services, path: string) {
    this.services = services
    this.path = path
  }

  getFilePath(fileName: string): string {
    return `${this.path}/${fileName}`
  }

  getSidecarPath(takeId: string, kind: SidecarKind): string {
    return this.getFilePath(getSidecarName(takeId, kind))
  }

  async listFiles(): Promise<FilesByName> {
    const entries = await this.services.fileStore.listDirectory(this.path)
    return new Map(
      entries
        .filter((entry) => !entry.isDirectory)
        .map((entry) => [entry.name, entry])
    )
  }

  /** Null stands for a file that is unreadable, damaged or of an unknown version. */
  async readTakes(fileNames: string[]): Promise<(Take | null)[]> {
    const texts = await this.services.fileStore.readTextFiles(
      fileNames.map((name) => this.getFilePath(name))
    )
    return texts.map((text) => parseTakeJson(text ?? ''))
  }

  renameUnreadableJson(takeId: string): Promise<void> {
    const path = this.getSidecarPath(takeId, 'json')
    return this.services.fileStore.moveFile(
      path,
      `${path}.${uuid.v4()}.unreadable`
    )
  }

  removeSidecar(takeId: string, kind: SidecarKind): Promise<void> {
    return this.services.fileStore.removePath(this.getSidecarPath(takeId, kind))
  }

  writeTake(take: Take): Promise<void> {
    return this.services.fileStore.writeTextFile(
      this.getSidecarPath(take.id, 'json'),
      JSON.stringify(take)
    )
  }

  /**
   * Changes a take's audio file and JSON together. `moveAudio` is the commit point: after a kill,
   * the next scan applies the pending JSON if the audio has moved and discards it otherwise.
   */
  async commitTake(
    take: Take,
    moveAudio: (destinationPath: string) => Promise<void>
  ): Promise<void> {
    const { fileStore } = this.services
    const pendingPath = this.getSidecarPath(take.id, 'pending')
    await fileStore.writeTextFile(pendingPath, JSON.stringify(take))
    try {
      await moveAudio(this.getFilePath(take.filePath))
    } catch (error) {
      await this.removeSidecar(take.id, 'pending')
      throw error
    }
    await this.applyPendingJson(take.id)
  }

  applyPendingJson(takeId: string): Promise<void> {
    return this.services.fileStore.replaceFile(
      this.getSidecarPath(takeId, 'pending'),
      this.getSidecarPath(takeId, 'json')
    )
  }

  /** False when the take's file is missing or another file has taken its name. */
  async hasOwnAudio(take: Take, files: FilesByName): Promise<boolean> {
    const entry = files.get(take.filePath)
    if (!entry) return false
    if (take.untaggedModifiedAtMs !== null) {
      // A transfer to another phone changes the time, so it counts only from deletion onward.
      return take.status === 'deleted'
        ? matchesUntaggedFile(take, entry)
        : entry.sizeBytes === take.fileSizeBytes
    }
    if (entry.sizeBytes === 0) return take.status === 'recording'
    try {
      const info = await this.services.audioEngine.probeFile(
        this.getFilePath(take.filePath)
      )
      return matchesTaggedFile(take, info)
    } catch (error) {
      if (hasErrorCode(error, 'ioFailed')) throw error
      return false
    }
  }

  /** The JSON goes last, so that a kill never turns the audio into a new take. */
  async removeTake(take: Take, files: FilesByName): Promise<void> {
    const { fileStore } = this.services
    if (await this.hasOwnAudio(take, files)) {
      await fileStore.removePath(this.getFilePath(take.filePath))
    }
    if (files.has(getSidecarName(take.id, 'journal'))) {
      await this.removeSidecar(take.id, 'journal')
    }
    await this.removeSidecar(take.id, 'json')
  }
}
