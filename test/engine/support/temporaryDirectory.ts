import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll } from 'vitest'

export type TemporaryDirectory = {
  path: string
  /** A path that no earlier call returned. The file is not created. */
  createFilePath(extension: string): string
}

/** Call at the top level of a test file. The directory is removed after the file's last test. */
export function createTemporaryDirectory(): TemporaryDirectory {
  const path = mkdtempSync(join(tmpdir(), 'baretake-test-'))
  afterAll(() => rmSync(path, { recursive: true, force: true }))
  let fileCount = 0
  return {
    path,
    createFilePath: (extension) => join(path, `${++fileCount}.${extension}`),
  }
}
