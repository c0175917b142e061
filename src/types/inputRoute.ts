import { z } from 'zod'
import { channelCountSchema } from './audioFormat'

const portIdentitySchema = z.object({
  /** The system's id. It may change on reconnection, so it is never a stored preference. */
  portId: z.string(),
  portKind: z.enum(['builtIn', 'bluetooth', 'wiredHeadset', 'usb']),
  /** The system's product name. For a built-in mic it may be the phone's model. */
  portName: z.string(),
  /** Built-in mics: the iOS orientation or Android address in lower case, such as "bottom". */
  portPosition: z.string().nullable(),
})

/** An input as the system lists it. Each iOS built-in data source is one port. */
export const inputPortSchema = portIdentitySchema.extend({
  dataSourceId: z.string().nullable(),
  /** Null when the system does not report it. */
  maxChannels: z.int().positive().nullable(),
  /** Empty when the system does not report them. */
  sampleRatesHz: z.array(z.number().positive()),
})

/** What the system reports for an open stream. Null always means "not reported". */
export const inputRouteSchema = portIdentitySchema.extend({
  /** The format of the buffers that the app receives. */
  sampleRateHz: z.int().positive(),
  channels: channelCountSchema,
  /** The format at the device, before any conversion by the system. */
  hardwareSampleRateHz: z.int().positive().nullable(),
  hardwareChannels: z.int().positive().nullable(),
  /**
   * The iOS session mode ("measurement", "default") or the Android audio source
   * ("unprocessed", "voiceRecognition", "mic", "camcorder", "default"); otherwise the raw value.
   */
  systemMode: z.string().nullable(),
  /** Android's declared support, without which "unprocessed" behaves as "default". Null on iOS. */
  supportsUnprocessed: z.boolean().nullable(),
  /** iOS: "omnidirectional", "cardioid", "subcardioid" or "stereo". */
  polarPattern: z.string().nullable(),
  gainControl: z.boolean().nullable(),
  noiseSuppression: z.boolean().nullable(),
  echoCancellation: z.boolean().nullable(),
  /** Whether any effect besides those three is active. */
  otherEffects: z.boolean().nullable(),
})

export type PortIdentity = z.infer<typeof portIdentitySchema>
export type InputPort = z.infer<typeof inputPortSchema>
export type InputRoute = z.infer<typeof inputRouteSchema>
