import { z } from 'zod'
import { channelCountSchema } from '@/types/audioFormat'

export const computerMicrophoneSchema = z.object({
  deviceId: z.string(),
  label: z.string(),
  maxChannels: channelCountSchema,
})

/** What the browser reads back from an open capture. Null means "not reported". */
export const captureSettingsSchema = z.object({
  sampleRateHz: z.int().positive(),
  channels: channelCountSchema,
  gainControl: z.boolean().nullable(),
  noiseSuppression: z.boolean().nullable(),
  echoCancellation: z.boolean().nullable(),
})

export type ComputerMicrophone = z.infer<typeof computerMicrophoneSchema>
export type CaptureSettings = z.infer<typeof captureSettingsSchema>
