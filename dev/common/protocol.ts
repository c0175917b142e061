import { z } from 'zod'
import type { EngineErrorCode } from '@/services/EngineError'
import { channelCountSchema, type ChannelCount } from '@/types/audioFormat'
import { computerMicrophoneSchema } from './computerMicrophone'
import type { PhoneState } from './PhoneState'
import type { SystemEvent } from './SystemCalls'

/** The page's WebSocket to the simulated phone. */
export const PAGE_SOCKET_PATH = '/simulator/page'
/** A WebSocket for each real microphone: its CaptureSettings as JSON, then float32 samples. */
export const CAPTURE_SOCKET_PATH = '/simulator/capture'
export const DOWNLOAD_PATH = '/simulator/download'

/** The close code of a page whose phone was opened in another tab. */
export const REPLACED_CLOSE_CODE = 4000
/** A binary reply is a little-endian request id of this size, then the result. */
export const REQUEST_ID_BYTE_COUNT = 4

const durationSchema = z.number().nonnegative()

export const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('systemCall'),
    requestId: z.int(),
    name: z.string(),
    parameters: z.array(z.unknown()),
  }),
  z.object({ type: z.literal('updateWorld'), changes: z.looseObject({}) }),
  z.object({ type: z.literal('dropFrames'), durationMs: durationSchema }),
  z.object({ type: z.literal('fastForward'), durationMs: durationSchema }),
  z.object({ type: z.literal('forceClose') }),
  /** Follows a binary message that holds the clip's interleaved float32 samples. */
  z.object({
    type: z.literal('playClip'),
    fileName: z.string(),
    channels: channelCountSchema,
    sampleRateHz: z.int().positive(),
  }),
  z.object({
    type: z.literal('setComputerMicrophones'),
    microphones: z.array(computerMicrophoneSchema),
  }),
  z.object({
    type: z.literal('captureFailed'),
    captureId: z.int(),
    cause: z.string(),
  }),
])

export type PageMessage = z.infer<typeof pageMessageSchema>

export type CaptureRequest = {
  captureId: number
  deviceId: string
  channels: ChannelCount
}

export type PhoneMessage =
  | { type: 'state'; state: PhoneState }
  | { type: 'event'; event: SystemEvent }
  | { type: 'reply'; requestId: number; result: unknown }
  | { type: 'error'; requestId: number; code: EngineErrorCode; cause: string }
  | { type: 'openCapture'; request: CaptureRequest }
