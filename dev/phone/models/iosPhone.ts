import { createPortIdentity, type Microphone } from './Microphone'
import type { PhoneModel } from './PhoneModel'

const BUILT_IN = {
  kind: 'builtIn',
  name: 'iPhone Microphone',
  sampleRateHz: 48000,
  connectionId: '0',
} as const

function identifyPort(mic: Microphone) {
  return createPortIdentity(mic, `${mic.name}:${mic.id}`)
}

/** Like an iPhone: one route at a time, built-in mics at 48 kHz, and no report of effects. */
export const iosPhone: PhoneModel = {
  builtInMics: [
    { ...BUILT_IN, id: 'bottom', channels: 1 },
    { ...BUILT_IN, id: 'front', channels: 2 },
    { ...BUILT_IN, id: 'back', channels: 2 },
  ],
  maxOpenStreams: 1,
  switchDurationMs: 300,
  followsNewAccessory: true,
  forcesWiredAccessory: false,
  sharesOneSignal: false,
  stopsOnFormatChange: true,
  stopsOnInterruption: true,
  identifiesInterruption: false,
  canOpenInBackground: false,

  describePort: (mic) => ({
    ...identifyPort(mic),
    dataSourceId: mic.kind === 'builtIn' ? mic.id : null,
    maxChannels: mic.channels,
    sampleRatesHz: [],
  }),

  describeRoute(mic, request) {
    const isBuiltIn = mic.kind === 'builtIn'
    const hasStereo = mic.channels === 2 && !(isBuiltIn && request.unprocessed)
    const channels = hasStereo ? request.channels : 1
    const builtInPattern = channels === 2 ? 'stereo' : 'omnidirectional'
    return {
      ...identifyPort(mic),
      sampleRateHz: mic.sampleRateHz,
      channels,
      hardwareSampleRateHz: mic.sampleRateHz,
      hardwareChannels: channels,
      systemMode: request.unprocessed ? 'measurement' : 'default',
      supportsUnprocessed: null,
      polarPattern: isBuiltIn ? builtInPattern : null,
      gainControl: null,
      noiseSuppression: null,
      echoCancellation: null,
      otherEffects: null,
    }
  },

  hasAutomaticGain: (mic, request) =>
    mic.kind === 'bluetooth' || (mic.kind !== 'usb' && !request.unprocessed),
}
