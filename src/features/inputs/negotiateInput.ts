import type { InputRequest, OpenStream } from '@/services/AudioEngine'
import type { AudioFormat, ChannelCount } from '@/types/audioFormat'
import type { InputRoute } from '@/types/inputRoute'
import type { StreamSession } from './createStreamOwner'
import { chooseFileSampleRate } from './fitFormatToRoute'
import type { InputDevice } from './inputDevices'
import { judgeProcessing } from './judgeProcessing'

/** What the user asked for. */
export type InputChoice = {
  input: InputDevice
  format: AudioFormat
  measurementMode: boolean
}

/**
 * What the system would not grant together with measurement mode. With "mic" the stream is on the
 * chosen mic without the mode; with "stereo" it is in the mode and mono.
 */
type ModeConflict = 'mic' | 'stereo'

export type NegotiatedStream = OpenStream & {
  conflict: ModeConflict | null
  /** The route of the full request. In a mic conflict, its mic is the one that has the mode. */
  firstRoute: InputRoute
}

/** A two-channel external input always opens both, because the system would sum them for mono. */
export function getStreamChannels(
  input: InputDevice,
  isStereo: boolean
): ChannelCount {
  const isExternal = input.port.portKind !== 'builtIn'
  return input.supportsStereo && (isStereo || isExternal) ? 2 : 1
}

/** Opens the stream that comes closest to `choice`, and leaves only that one open. */
export async function negotiateInput(
  session: StreamSession,
  { input, format, measurementMode }: InputChoice
): Promise<NegotiatedStream> {
  let request: InputRequest = {
    portId: input.port.portId,
    sampleRateHz: format.sampleRateHz,
    channels: getStreamChannels(input, format.channels === 2),
    unprocessed: measurementMode,
  }
  let stream = await session.openStream(request)
  const firstRoute = stream.route

  const isOnChosenMic = () => stream.route.portId === request.portId
  const isConfirmedOnChosenMic = () =>
    isOnChosenMic() &&
    judgeProcessing(stream.route, true).status === 'confirmed'

  async function reopenStream(changes: Partial<InputRequest>): Promise<void> {
    await session.closeStream(stream.streamId)
    request = { ...request, ...changes }
    stream = await session.openStream(request)
  }

  async function resolveStereoConflict(): Promise<ModeConflict | null> {
    const isBuiltInStereo =
      input.port.portKind === 'builtIn' && request.channels === 2
    if (!isBuiltInStereo || stream.route.supportsUnprocessed === false) {
      return null
    }
    if (isConfirmedOnChosenMic()) {
      return stream.route.channels === 1 ? 'stereo' : null
    }
    await reopenStream({ channels: 1 })
    if (isConfirmedOnChosenMic()) return 'stereo'
    await reopenStream({ channels: 2 })
    return null
  }

  async function resolveMicConflict(): Promise<ModeConflict | null> {
    if (isOnChosenMic()) return null
    await reopenStream({ unprocessed: false })
    if (isOnChosenMic()) return 'mic'
    // The system ignores the choice in either mode, so measurement mode is kept.
    await reopenStream({ unprocessed: true })
    return null
  }

  /** Android resamples silently to any requested rate, which would alter the samples. */
  async function matchHardwareRate(): Promise<void> {
    const { hardwareSampleRateHz, sampleRateHz } = stream.route
    if (
      hardwareSampleRateHz === null ||
      hardwareSampleRateHz === sampleRateHz
    ) {
      return
    }
    const fileRateHz = chooseFileSampleRate(format, hardwareSampleRateHz)
    if (fileRateHz !== request.sampleRateHz) {
      await reopenStream({ sampleRateHz: fileRateHz })
    }
  }

  const conflict = measurementMode
    ? ((await resolveStereoConflict()) ?? (await resolveMicConflict()))
    : null
  await matchHardwareRate()
  return { ...stream, conflict, firstRoute }
}
