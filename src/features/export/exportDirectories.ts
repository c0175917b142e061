import { millisecondsInHour } from 'date-fns/constants'
import type { Services } from '@/services/Services'

/** Holds the time of the last share, in the directory of an export that a receiver may read late. */
const SHARE_MARKER_NAME = '.shared'

async function getExportsRoot({ fileStore }: Services): Promise<string> {
  return `${(await fileStore.getDirectories()).cache}/exports`
}

/** Each export has its own directory, so that its file can have exactly the take's name. */
export async function createExportDirectory(
  services: Services,
  exportId: string
): Promise<string> {
  const directory = `${await getExportsRoot(services)}/${exportId}`
  await services.fileStore.createDirectory(directory)
  return directory
}

export async function markExportShared(
  services: Services,
  exportId: string
): Promise<void> {
  const markerPath = `${await getExportsRoot(services)}/${exportId}/${SHARE_MARKER_NAME}`
  await services.fileStore.writeTextFile(
    markerPath,
    services.clock.getCurrentDate().toISOString()
  )
}

/** Removes every export that is neither in use nor marked as shared within the last hour. */
export async function removeUnusedExports(
  services: Services,
  isInUse: (exportId: string) => boolean
): Promise<void> {
  const { fileStore, clock } = services
  const root = await getExportsRoot(services)
  for (const { name: exportId } of await fileStore.listDirectory(root)) {
    if (isInUse(exportId)) continue
    const [sharedAt] = await fileStore.readTextFiles([
      `${root}/${exportId}/${SHARE_MARKER_NAME}`,
    ])
    const ageMs = sharedAt
      ? Math.abs(clock.getCurrentDate().getTime() - Date.parse(sharedAt))
      : Infinity
    if (ageMs < millisecondsInHour) continue
    await fileStore.removePath(`${root}/${exportId}`)
  }
}
