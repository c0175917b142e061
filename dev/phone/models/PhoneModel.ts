import type { InputRequest } from '@/services/AudioEngine'
import type { InputPort, InputRoute } from '@/types/inputRoute'
import type { Microphone, SimulatedMicrophone } from './Microphone'

/** How one kind of phone lists, routes and reports its inputs. */
export interface PhoneModel {
  /** The first is the system's default input. */
  builtInMics: [SimulatedMicrophone, ...SimulatedMicrophone[]]
  maxOpenStreams: number
  /** How long opening a stream, or moving it to another mic, takes. */
  switchDurationMs: number
  /** Plugging in an accessory moves open streams to it. */
  followsNewAccessory: boolean
  /** A connected headset or USB mic is used whatever the app requests. */
  forcesWiredAccessory: boolean
  /** Every open stream receives the first one's samples, whatever route it reports. */
  sharesOneSignal: boolean
  /** A stream stops for good when its hardware format changes. */
  stopsOnFormatChange: boolean
  /** An interruption stops the buffers. Otherwise they continue, as zeros unless it is an alarm. */
  stopsOnInterruption: boolean
  /** Otherwise a call and an alarm are both reported as "system". */
  identifiesInterruption: boolean
  canOpenInBackground: boolean

  describePort(mic: Microphone): InputPort
  describeRoute(mic: Microphone, request: InputRequest): InputRoute
  /** Whether gain control alters the samples, which the route need not report. */
  hasAutomaticGain(mic: Microphone, request: InputRequest): boolean
}
