import type { DirectoryEntry } from '@/services/FileStore'
import type { Take } from '@/types/take'
import type { FilesByName } from './TakeDirectory'

export type Mismatches = {
  unmatchedTakes: Take[]
  unclaimedFiles: DirectoryEntry[]
}

/** A take claims the file that has its name and size, or only its name while it is unfinished. */
export function findMismatches(takes: Take[], files: FilesByName): Mismatches {
  const claimedNames = new Set<string>()
  const unmatchedTakes: Take[] = []
  for (const take of takes) {
    const isClaimed =
      take.status === 'recording'
        ? files.has(take.filePath)
        : files.get(take.filePath)?.sizeBytes === take.fileSizeBytes
    if (isClaimed) claimedNames.add(take.filePath)
    else unmatchedTakes.push(take)
  }
  const unclaimedFiles = [...files.values()].filter(
    ({ name }) => !name.startsWith('.') && !claimedNames.has(name)
  )
  return { unmatchedTakes, unclaimedFiles }
}
