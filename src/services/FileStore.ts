export type Directories = {
  /** Shown in the system file browser. */
  recordings: string
  /** Private, and cleared by the system at any time. */
  cache: string
}

export type DirectoryEntry = {
  name: string
  isDirectory: boolean
  sizeBytes: number
  modifiedAtMs: number
}

/** Paths are absolute and literal, never URLs. */
export interface FileStore {
  /** Both directories exist once this resolves. */
  getDirectories(): Promise<Directories>
  /** Includes dot files. A missing directory is empty. */
  listDirectory(path: string): Promise<DirectoryEntry[]>
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>
  /** Recursive. A missing path is not an error. */
  removePath(path: string): Promise<void>

  /** One native call for any number of files. Null stands for a missing or unreadable file. */
  readTextFiles(paths: string[]): Promise<(string | null)[]>
  /** Atomic and durable, by way of `path` + ".tmp". Writes apply in call order. */
  writeTextFile(path: string, text: string): Promise<void>
  /** Rejects with "fileExists" instead of overwriting. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>
  /** Atomically renames the source over the destination. */
  replaceFile(sourcePath: string, destinationPath: string): Promise<void>
}
