import { z } from 'zod'
import { inputRouteSchema } from './inputRoute'

/** A position or count in frames of the audio file. */
export const frameSchema = z.int().nonnegative()

function defineEvent<Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape
) {
  return z.object({ type: z.literal(type), frame: frameSchema, ...shape })
}

/** What happened during a take, apart from changes of input. */
export const takeEventSchema = z.discriminatedUnion('type', [
  defineEvent('paused', {}),
  defineEvent('interrupted', {
    reason: z.enum(['call', 'alarm', 'silenced', 'system', 'inputLost']),
  }),
  defineEvent('resumed', { pauseDurationMs: z.int().nonnegative() }),
  defineEvent('gap', {
    cause: z.enum(['overrun', 'noBuffers']),
    durationMs: z.int().nonnegative(),
  }),
  defineEvent('noBuffers', {}),
  defineEvent('silenceStarted', {}),
  defineEvent('silenceEnded', {}),
  defineEvent('clip', {}),
  defineEvent('stopped', {
    reason: z.enum(['user', 'lowStorage', 'writeFailed']),
  }),
])

/** What the recorded samples show. */
export const sampleStatisticsSchema = z.object({
  /** The highest absolute sample, from 0 to 1. */
  highestPeak: z.number().nonnegative(),
  clipCount: z.int().nonnegative(),
  hasIdenticalChannels: z.boolean(),
  /** A channel that holds only zeros while the other does not. */
  deadChannel: z.enum(['left', 'right']).nullable(),
  has16BitSamplesIn24: z.boolean(),
})

/**
 * One line of the journal that the core writes beside a running take. The first is a "segment" at
 * frame 0. The last "statistics" entry is the current one.
 */
export const journalEntrySchema = z.discriminatedUnion('type', [
  ...takeEventSchema.options,
  defineEvent('segment', {
    route: inputRouteSchema,
    gapMs: z.int().nonnegative(),
  }),
  defineEvent('statistics', { statistics: sampleStatisticsSchema }),
])

export type TakeEvent = z.infer<typeof takeEventSchema>
export type SampleStatistics = z.infer<typeof sampleStatisticsSchema>
export type JournalEntry = z.infer<typeof journalEntrySchema>
