import { rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { createFileTags } from '@/features/takes/createFileTags'
import { getSidecarName } from '@/features/takes/storage/sidecarNames'
import { createI18n } from '@/i18n/createI18n'
import { audioFormatSchema } from '@/types/audioFormat'
import type { Take } from '@/types/take'
import type { SimulatedPhone } from '../../dev/phone/SimulatedPhone'
import { encodeWithSox } from '../engine/support/referenceTools'
import { generateVoice } from '../engine/support/signals'
import { buildTake } from './buildTake'
import { connectServices } from './connectServices'

const { t } = createI18n(['en'])

/** Writes a take's JSON, and its audio through the core, from a source of the take's length. */
export async function storeTakeFromFile(
  phone: SimulatedPhone,
  draft: Take,
  sourcePath: string
) {
  const { recordings } = phone.sandbox.directories
  const audioPath = join(recordings, draft.filePath)
  const jsonPath = join(recordings, getSidecarName(draft.id, 'json'))
  const { fileSizeBytes } = await connectServices(
    phone
  ).audioEngine.convertFile({
    jobId: draft.id,
    sourcePath,
    destinationPath: audioPath,
    format: audioFormatSchema.parse(draft),
    fromFrame: 0,
    toFrame: draft.frameCount,
    tags: createFileTags(t, draft),
  })
  const take = { ...draft, fileSizeBytes }
  writeFileSync(jsonPath, JSON.stringify(take))
  return { take, audioPath, jsonPath }
}

/** Stores a take of a generated voice, as an earlier launch would have left it. */
export async function storeTake(
  phone: SimulatedPhone,
  fields: Partial<Take> = {}
) {
  const draft = buildTake(fields)
  const sourcePath = join(phone.sandbox.directories.cache, `${draft.id}.wav`)
  await encodeWithSox(
    sourcePath,
    { ...draft, bitDepth: draft.bitDepth ?? 24 },
    generateVoice(draft)
  )
  return storeTakeFromFile(phone, draft, sourcePath).finally(() =>
    rmSync(sourcePath)
  )
}
