import { z } from 'zod'
import { countCharacters } from '@/utils/countCharacters'
import { audioFormatSchema } from './audioFormat'
import {
  frameSchema,
  sampleStatisticsSchema,
  takeEventSchema,
} from './takeEvent'

export const TAKE_FORMAT_VERSION = 1
export const MAX_NAME_LENGTH = 120
export const MAX_NOTES_LENGTH = 2000

// Each failure message is a code that the forms translate.
export const takeNameSchema = z
  .string()
  .refine((name) => name.trim() !== '', 'empty')
  .refine((name) => countCharacters(name) <= MAX_NAME_LENGTH, 'tooLong')

export const takeNotesSchema = z
  .string()
  .refine((notes) => countCharacters(notes) <= MAX_NOTES_LENGTH, 'tooLong')

export const inputTypeSchema = z.enum([
  'builtInBottom',
  'builtInFront',
  'builtInBack',
  'builtInOther',
  'bluetooth',
  'wiredHeadset',
  'usb',
])

const processingVerdictSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('off') }),
  z.object({ status: z.literal('confirmed') }),
  z.object({
    status: z.literal('mayApply'),
    reason: z.enum([
      'bluetooth',
      'unsupported',
      'modeRefused',
      'micConflict',
      'effectsActive',
      'directionalPattern',
      'notReported',
    ]),
  }),
])

const inputSegmentSchema = z.object({
  id: z.string(),
  recordingId: z.string(),
  inputId: z.string(),
  inputName: z.string(),
  inputType: inputTypeSchema,
  startMs: z.int().nonnegative(),
  endMs: z.int().nonnegative().nullable(),
  startFrame: frameSchema,
  /** The source's own format. Null for a segment rebuilt from the file's tags. */
  sourceSampleRateHz: z.int().positive().nullable(),
  sourceChannels: z.int().positive().nullable(),
  /** Audio missed between the previous segment and this one. */
  gapMs: z.int().nonnegative(),
  verdict: processingVerdictSchema,
})

const timestampSchema = z.iso.datetime({ offset: true })

export const takeSchema = z.object({
  version: z.literal(TAKE_FORMAT_VERSION),
  id: z.guid(),
  name: takeNameSchema,
  createdAt: timestampSchema,
  durationMs: z.int().nonnegative(),
  frameCount: frameSchema,
  /** A visible file directly inside the recordings directory. */
  filePath: z.string().regex(/^[^./][^/]*$/),
  fileSizeBytes: z.int().nonnegative(),
  /** With the size, identifies a file that has no readable take id. Null for any other. */
  untaggedModifiedAtMs: z.number().nullable().default(null),
  ...audioFormatSchema.shape,
  measurementMode: z.boolean(),
  /** Measurement mode was not requested, because the system would have changed the mic. */
  hasMicConflict: z.boolean().default(false),
  initialInputId: z.string(),
  favourite: z.boolean(),
  notes: takeNotesSchema,
  streetName: z.string().nullable(),
  status: z.enum(['recording', 'complete', 'recovered', 'deleted']),
  statusBeforeDeletion: z.enum(['complete', 'recovered']).nullable(),
  deletedAt: timestampSchema.nullable(),
  parentId: z.guid().nullable(),
  /** True once the user has typed a name, which a street lookup never replaces. */
  hasCustomName: z.boolean(),
  segments: z.array(inputSegmentSchema),
  events: z.array(takeEventSchema),
  /** Null when the samples were not measured, as for audio from another program. */
  statistics: sampleStatisticsSchema.nullable(),
})

export type InputType = z.infer<typeof inputTypeSchema>
export type ProcessingVerdict = z.infer<typeof processingVerdictSchema>
export type InputSegment = z.infer<typeof inputSegmentSchema>
export type Take = z.infer<typeof takeSchema>
