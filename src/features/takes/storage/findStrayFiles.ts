import { parseSidecarName } from './sidecarNames'
import type { FilesByName } from './TakeDirectory'

const TEMPORARY_EXTENSIONS = ['staged', 'json.tmp', 'pending.tmp']

/** The names of the temporary files that a killed process left behind. */
export function findStrayFiles(files: FilesByName): string[] {
  return [...files.keys()].filter((fileName) =>
    TEMPORARY_EXTENSIONS.includes(parseSidecarName(fileName)?.extension ?? '')
  )
}
