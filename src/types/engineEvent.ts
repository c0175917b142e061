import { z } from 'zod'
import { audioFormatSchema } from './audioFormat'
import { inputRouteSchema } from './inputRoute'
import {
  frameSchema,
  journalEntrySchema,
  sampleStatisticsSchema,
} from './takeEvent'

/** Linear amplitudes, where 1 is full scale. */
const channelLevelSchema = z.object({
  /** The highest absolute sample since the previous event. */
  peak: z.number().nonnegative(),
  /** Over the last 300 ms of this route. */
  rms: z.number().nonnegative(),
})

const takeProgressSchema = z.object({
  takeId: z.string(),
  state: z.enum(['recording', 'paused', 'interrupted', 'stopped']),
  frameCount: frameSchema,
  fileSizeBytes: z.int().nonnegative(),
  statistics: sampleStatisticsSchema,
})

export const takeSnapshotSchema = takeProgressSchema.extend({
  streamId: z.int(),
  format: audioFormatSchema,
  /** Every entry so far except the "statistics" ones. */
  journal: z.array(journalEntrySchema),
})

export const engineEventSchema = z.discriminatedUnion('type', [
  /** A port was connected or disconnected. */
  z.object({ type: z.literal('inputsChanged') }),
  /** Every 50 ms of input, paused or not. `portId` is the confirmed source of these samples. */
  z.object({
    type: z.literal('levels'),
    streamId: z.int(),
    portId: z.string(),
    channels: z.array(channelLevelSchema),
  }),
  /** `route` is null while the stream delivers nothing; the core keeps trying to reopen it. */
  z.object({
    type: z.literal('routeChanged'),
    streamId: z.int(),
    route: inputRouteSchema.nullable(),
  }),
  /** Every 100 ms of recorded audio. `peak` covers the frames since the previous event. */
  takeProgressSchema.extend({
    type: z.literal('takeProgress'),
    peak: z.number().nonnegative(),
  }),
  /** `index` is the entry's index in the snapshot's journal. "stopped" follows finalization. */
  z.object({
    type: z.literal('journalEntry'),
    takeId: z.string(),
    index: z.int().nonnegative(),
    entry: journalEntrySchema,
  }),
  z.object({
    type: z.literal('conversionProgress'),
    jobId: z.string(),
    progress: z.number().min(0).max(1),
  }),
])

export type ChannelLevel = z.infer<typeof channelLevelSchema>
export type TakeSnapshot = z.infer<typeof takeSnapshotSchema>
export type EngineEvent = z.infer<typeof engineEventSchema>
