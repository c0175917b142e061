import { z } from 'zod'

export const CONTAINERS = ['flac', 'wav', 'alac', 'aac'] as const
export const SAMPLE_RATES_HZ = [44100, 48000, 96000] as const
export const BIT_DEPTHS = [16, 24] as const
export const BITRATES_KBPS = [64, 96, 128, 160, 192, 256, 320] as const

export const containerSchema = z.enum(CONTAINERS)
export const sampleRateSchema = z.literal(SAMPLE_RATES_HZ)
export const bitDepthSchema = z.literal(BIT_DEPTHS)
export const bitrateSchema = z.literal(BITRATES_KBPS)
export const channelCountSchema = z.literal([1, 2])

export const audioFormatSchema = z.object({
  container: containerSchema,
  sampleRateHz: sampleRateSchema,
  /** Null for AAC. */
  bitDepth: bitDepthSchema.nullable(),
  /** Null for the lossless containers. */
  bitrateKbps: bitrateSchema.nullable(),
  channels: channelCountSchema,
})

export type Container = z.infer<typeof containerSchema>
export type SampleRateHz = z.infer<typeof sampleRateSchema>
type BitDepth = z.infer<typeof bitDepthSchema>
type BitrateKbps = z.infer<typeof bitrateSchema>
export type ChannelCount = z.infer<typeof channelCountSchema>
export type AudioFormat = z.infer<typeof audioFormatSchema>

/** What a format form edits. It keeps both the bit depth and the bitrate across containers. */
export type FormatOptions = {
  container: Container
  sampleRateHz: SampleRateHz
  bitDepth: BitDepth
  bitrateKbps: BitrateKbps
}
