import { SAMPLE_RATES_HZ } from '@/types/audioFormat'
import { createPortIdentity } from './Microphone'
import type { PhoneModel } from './PhoneModel'

const BUILT_IN = {
  kind: 'builtIn',
  name: 'Built-in microphone',
  sampleRateHz: 96000,
  connectionId: '0',
} as const

/** Captures every input at once, grants every request and reports every fact. */
export const idealPhone: PhoneModel = {
  builtInMics: [
    { ...BUILT_IN, id: 'bottom', channels: 1 },
    { ...BUILT_IN, id: 'front', channels: 2 },
    { ...BUILT_IN, id: 'back', channels: 2 },
  ],
  maxOpenStreams: 32,
  switchDurationMs: 0,
  followsNewAccessory: false,
  forcesWiredAccessory: false,
  sharesOneSignal: false,
  stopsOnFormatChange: false,
  stopsOnInterruption: true,
  identifiesInterruption: true,
  canOpenInBackground: true,

  describePort: (mic) => ({
    ...createPortIdentity(mic, mic.id),
    dataSourceId: null,
    maxChannels: mic.channels,
    sampleRatesHz:
      mic.kind === 'builtIn' ? [...SAMPLE_RATES_HZ] : [mic.sampleRateHz],
  }),

  describeRoute(mic, request) {
    const { sampleRateHz } = mic.kind === 'builtIn' ? request : mic
    const channels = mic.channels === 2 ? request.channels : 1
    return {
      ...createPortIdentity(mic, mic.id),
      sampleRateHz,
      channels,
      hardwareSampleRateHz: sampleRateHz,
      hardwareChannels: channels,
      systemMode: request.unprocessed ? 'unprocessed' : 'default',
      supportsUnprocessed: true,
      polarPattern: null,
      gainControl: false,
      noiseSuppression: false,
      echoCancellation: false,
      otherEffects: false,
    }
  },

  hasAutomaticGain: () => false,
}
