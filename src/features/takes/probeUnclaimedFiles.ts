import { hasErrorCode } from '@/services/EngineError'
import type { DirectoryEntry } from '@/services/FileStore'
import type { Take } from '@/types/take'
import { clampNumber } from '@/utils/clampNumber'
import { waitMs } from '@/utils/waitMs'
import { matchesTaggedFile } from './storage/fileIdentity'
import type { ProbedFile } from './storage/rebuildTake'
import type { TakeLibrary } from './TakeLibrary'

/** A file in the recordings directory that gets no row. */
export type SkippedFile = { fileName: string; error: unknown }

type FailedProbe = { entry: DirectoryEntry; error: unknown }
type ProbeResult = ProbedFile | FailedProbe

/** A file that is being copied in looks like a killed take, and a repair would corrupt it. */
const MIN_UNMODIFIED_MS = 2000

async function readFileInfo(
  { services, directory }: TakeLibrary,
  command: 'probeFile' | 'recoverAudioFile',
  entry: DirectoryEntry
): Promise<ProbeResult> {
  try {
    const path = directory.getFilePath(entry.name)
    return { entry, info: await services.audioEngine[command](path) }
  } catch (error) {
    return { entry, error }
  }
}

function mayBeKilledTake(
  result: ProbeResult,
  savedTakesById: Map<string, Take>
): boolean {
  if ('error' in result) {
    // An unfinished M4A file is unreadable until it is repaired, which alters no other M4A.
    return (
      hasErrorCode(result.error, 'invalidFile') &&
      /\.m4a$/i.test(result.entry.name)
    )
  }
  if (!result.info.tags) return false
  const savedTake = savedTakesById.get(result.info.tags.takeId)
  return !savedTake || !matchesTaggedFile(savedTake, result.info)
}

/** The entries whose size is unchanged MIN_UNMODIFIED_MS after their last known write. */
async function filterStableEntries(
  { services, directory }: TakeLibrary,
  entries: DirectoryEntry[]
): Promise<DirectoryEntry[]> {
  const lastWriteMs = Math.max(...entries.map((entry) => entry.modifiedAtMs))
  const ageMs = services.clock.getCurrentDate().getTime() - lastWriteMs
  await waitMs(clampNumber(MIN_UNMODIFIED_MS - ageMs, 0, MIN_UNMODIFIED_MS))
  const files = await directory.listFiles()
  return entries.filter(
    ({ name, sizeBytes }) => files.get(name)?.sizeBytes === sizeBytes
  )
}

/** The core writes nothing to a finished file, so a new modification time means a repair. */
async function repairFiles(
  library: TakeLibrary,
  probes: ProbeResult[]
): Promise<ProbeResult[]> {
  if (probes.length === 0) return []
  const entries = probes.map(({ entry }) => entry)
  const stableEntries = new Set(await filterStableEntries(library, entries))
  const results: ProbeResult[] = []
  for (const probe of probes.filter(({ entry }) => stableEntries.has(entry))) {
    const repair = await readFileInfo(library, 'recoverAudioFile', probe.entry)
    // A readable file gets its row even if the repair fails.
    results.push('error' in repair && 'info' in probe ? probe : repair)
  }

  const files = await library.directory.listFiles()
  return results.map((result) => {
    const entry = files.get(result.entry.name) ?? result.entry
    const isRepaired = entry.modifiedAtMs !== result.entry.modifiedAtMs
    return { ...result, entry, isRepaired }
  })
}

/** Probes the files that no take claims, and finalizes those that a killed take left. */
export async function probeUnclaimedFiles(
  library: TakeLibrary,
  entries: DirectoryEntry[]
): Promise<{ probedFiles: ProbedFile[]; skippedFiles: SkippedFile[] }> {
  const savedTakesById = new Map(
    library.takes
      .filter((take) => take.status !== 'recording')
      .map((take) => [take.id, take])
  )
  const results: ProbeResult[] = []
  const repairCandidates: ProbeResult[] = []
  for (const entry of entries) {
    const result = await readFileInfo(library, 'probeFile', entry)
    if (mayBeKilledTake(result, savedTakesById)) repairCandidates.push(result)
    else results.push(result)
  }
  results.push(...(await repairFiles(library, repairCandidates)))

  return {
    probedFiles: results
      .filter((result) => 'info' in result)
      // A file whose size has changed since it was listed is still being copied in.
      .filter(({ entry, info }) => info.fileSizeBytes === entry.sizeBytes),
    skippedFiles: results
      .filter((result) => 'error' in result)
      .filter(
        ({ error }) =>
          !hasErrorCode(error, 'fileNotFound') &&
          !hasErrorCode(error, 'fileInUse')
      )
      .map(({ entry, error }) => ({ fileName: entry.name, error })),
  }
}
