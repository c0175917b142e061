import type { AudioFormat, SampleRateHz } from '@/types/audioFormat'
import type { InputRoute } from '@/types/inputRoute'

/** The rate that limits the sound: the system's resampling adds nothing to the hardware's. */
function getSourceSampleRate(route: InputRoute): number {
  return Math.min(route.sampleRateHz, route.hardwareSampleRateHz ?? Infinity)
}

export function getSourceChannels(route: InputRoute): number {
  return Math.min(route.channels, route.hardwareChannels ?? Infinity)
}

/** The listed rate nearest to the source's, where 96 kHz needs a source that reaches it. */
export function chooseFileSampleRate(
  requested: AudioFormat,
  sourceRateHz: number
): SampleRateHz {
  if (sourceRateHz < 44100) {
    return requested.sampleRateHz === 44100 ? 44100 : 48000
  }
  if (sourceRateHz >= 96000 && requested.container !== 'aac') return 96000
  return sourceRateHz < (44100 + 48000) / 2 ? 44100 : 48000
}

/** The requested format, with the rate and channels that the source really has. */
export function fitFormatToRoute(
  requested: AudioFormat,
  route: InputRoute
): AudioFormat {
  return {
    ...requested,
    sampleRateHz: chooseFileSampleRate(requested, getSourceSampleRate(route)),
    channels: getSourceChannels(route) === 1 ? 1 : requested.channels,
  }
}
