import type { SharedFile } from '@/services/FileSharing'
import type { FileTags } from '@/types/audioFile'
import type { AudioFormat } from '@/types/audioFormat'
import type { Take } from '@/types/take'
import type { FeatureDependencies } from '../FeatureDependencies'
import { runConversion } from '../formats/runConversion'
import { createFileTags } from '../takes/createFileTags'
import { createFileName } from '../takes/naming/fileNames'
import { createExportDirectory } from './exportDirectories'
import { MIME_TYPES } from './exportFormat'

type ExportRequest = {
  exportId: string
  take: Take
  sourcePath: string
  format: AudioFormat
  signal: AbortSignal
  onProgress: (progress: number) => void
}

function scaleTagFrames(tags: FileTags, ratio: number): FileTags {
  return {
    ...tags,
    inputs: tags.inputs.map((input) => ({
      ...input,
      startFrame: Math.round(input.startFrame * ratio),
    })),
    markers: tags.markers.map((marker) => ({
      ...marker,
      frame: Math.round(marker.frame * ratio),
    })),
  }
}

export async function writeExportFile(
  { services, t }: FeatureDependencies,
  { exportId, take, ...job }: ExportRequest
): Promise<SharedFile> {
  const { container, sampleRateHz } = job.format
  const fileName = createFileName(take.name, container)
  const path = `${await createExportDirectory(services, exportId)}/${fileName}`
  await runConversion(services.audioEngine, {
    ...job,
    destinationPath: path,
    fromFrame: 0,
    toFrame: take.frameCount,
    durationMs: take.durationMs,
    tags: scaleTagFrames(
      createFileTags(t, { ...take, id: exportId }),
      sampleRateHz / take.sampleRateHz
    ),
  })
  return { path, fileName, mimeType: MIME_TYPES[container] }
}
