import { z } from 'zod'
import { audioFormatSchema } from './audioFormat'
import { frameSchema } from './takeEvent'

/** The take's facts as stored inside its audio file. */
const fileTagsSchema = z.object({
  takeId: z.string(),
  /** ISO 8601 local time with its UTC offset. */
  startedAt: z.string(),
  measurementMode: z.boolean(),
  inputs: z.array(
    z.object({ startFrame: frameSchema, name: z.string(), type: z.string() })
  ),
  markers: z.array(z.object({ frame: frameSchema, label: z.string() })),
})

export const audioFileInfoSchema = z.object({
  /** For AAC from another encoder, the bitrate is the nearest listed one. */
  format: audioFormatSchema,
  frameCount: frameSchema,
  fileSizeBytes: z.int().nonnegative(),
  tags: fileTagsSchema.nullable(),
})

export type FileTags = z.infer<typeof fileTagsSchema>
export type AudioFileInfo = z.infer<typeof audioFileInfoSchema>
