import type { Container } from '@/types/audioFormat'
import { MAX_NAME_LENGTH, type Take } from '@/types/take'
import { createFileName, getNameKey } from './fileNames'

/** Tries the suffixes "", " 2", " 3" and so on. */
function findUnusedName(
  usedNames: string[],
  createName: (suffix: string) => string
): string {
  const usedKeys = new Set(usedNames.map(getNameKey))
  let name = createName('')
  for (let number = 2; usedKeys.has(getNameKey(name)); number++) {
    name = createName(` ${number}`)
  }
  return name
}

export function createUniqueTakeName(baseName: string, takes: Take[]): string {
  const characters = Array.from(baseName)
  return findUnusedName(
    takes.map((take) => take.name),
    (suffix) =>
      characters.slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix
  )
}

export function createUniqueFileName(
  takeName: string,
  container: Container,
  usedFileNames: string[]
): string {
  return findUnusedName(usedFileNames, (suffix) =>
    createFileName(takeName, container, suffix)
  )
}
