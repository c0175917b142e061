import {
  existsSync,
  mkdtempSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { readFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { onTestFinished } from 'vitest'
import { EngineError } from '@/services/EngineError'
import type { FileStore } from '@/services/FileStore'
import { createDirectoryOperations } from '../../../dev/phone/system/createDirectoryOperations'
import { Sandbox } from '../../../dev/phone/system/Sandbox'

async function replaceFile(sourcePath: string, destinationPath: string) {
  if (!existsSync(sourcePath))
    throw new EngineError('fileNotFound', `"${sourcePath}" does not exist`)
  renameSync(sourcePath, destinationPath)
}

/** A FileStore without the core, on a directory that is removed when the current test ends. */
export function createTemporaryFileStore(): FileStore {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'baretake-files-'))
  onTestFinished(() =>
    rmSync(temporaryDirectory, { recursive: true, force: true })
  )
  const sandbox = new Sandbox({
    documentsDirectory: join(temporaryDirectory, 'documents'),
    temporaryDirectory,
  })
  return {
    ...createDirectoryOperations(sandbox),
    readTextFiles: (paths) =>
      Promise.all(
        paths.map((path) => readFile(path, 'utf8').catch(() => null))
      ),
    async writeTextFile(path, text) {
      writeFileSync(`${path}.tmp`, text)
      renameSync(`${path}.tmp`, path)
    },
    async moveFile(sourcePath, destinationPath) {
      if (existsSync(destinationPath))
        throw new EngineError(
          'fileExists',
          `"${destinationPath}" already exists`
        )
      await replaceFile(sourcePath, destinationPath)
    },
    replaceFile,
  }
}
