import { z } from 'zod'
import {
  bitDepthSchema,
  bitrateSchema,
  containerSchema,
  sampleRateSchema,
} from './audioFormat'

export const SETTINGS_FORMAT_VERSION = 1

/** A missing or invalid field takes its default and leaves the others as stored. */
export const settingsSchema = z.object({
  defaultContainer: containerSchema.catch('flac'),
  defaultSampleRateHz: sampleRateSchema.catch(48000),
  defaultBitDepth: bitDepthSchema.catch(24),
  defaultBitrateKbps: bitrateSchema.catch(192),
  preferStereo: z.boolean().catch(false),
  /** The channel that a mono take keeps from a two-channel external input. */
  monoSourceChannel: z.enum(['left', 'right']).catch('left'),
  measurementModeDefault: z.boolean().catch(false),
  nameByStreet: z.boolean().catch(false),
  selectedInputId: z.string().nullable().catch(null),
})

export type Settings = z.infer<typeof settingsSchema>
