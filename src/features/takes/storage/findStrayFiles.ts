import type { Take } from '@/types/take'
import { parseSidecarName } from './sidecarNames'
import type { FilesByName } from './TakeDirectory'

const TEMPORARY_EXTENSIONS = ['staged', 'json.tmp', 'pending.tmp']

/** The names of the temporary files that a killed process left behind. */
export function findStrayFiles(files: FilesByName, takes: Take[]): string[] {
  return [...files.keys()].filter((fileName) => {
    const sidecar = parseSidecarName(fileName)
    if (!sidecar) return false
    if (sidecar.extension !== 'journal')
      return TEMPORARY_EXTENSIONS.includes(sidecar.extension)
    const status = takes.find((take) => take.id === sidecar.takeId)?.status
    return status === 'complete' || status === 'recovered'
  })
}
